CREATE TABLE "data_export_chunks" (
	"export_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"file_name" text NOT NULL,
	"chunk_index" integer NOT NULL,
	"content" text NOT NULL,
	CONSTRAINT "data_export_chunks_export_id_attempt_file_name_chunk_index_pk" PRIMARY KEY("export_id","attempt","file_name","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "replaced_invites" (
	"group_id" uuid NOT NULL,
	"invite_version" integer NOT NULL,
	"invite_code" text NOT NULL,
	CONSTRAINT "replaced_invites_group_id_invite_version_pk" PRIMARY KEY("group_id","invite_version")
);
--> statement-breakpoint
CREATE TABLE "report_case_images" (
	"case_id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_address_hash_purpose_pk";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_address_hash_purpose_code_hash_pk" PRIMARY KEY("address_hash","purpose","code_hash");--> statement-breakpoint
ALTER TABLE "address_bans" ADD COLUMN "encrypted_reason" text;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "ip_hash" text;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "other_attempt_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "submission_hash" text;--> statement-breakpoint
ALTER TABLE "data_exports" ADD COLUMN "status" text DEFAULT 'pending' NOT NULL;--> statement-breakpoint
ALTER TABLE "data_exports" ADD COLUMN "attempt_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "data_exports" ADD COLUMN "leased_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "owner_changed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "has_new_reports" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "data_export_chunks" ADD CONSTRAINT "data_export_chunks_export_id_data_exports_id_fk" FOREIGN KEY ("export_id") REFERENCES "public"."data_exports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_invites" ADD CONSTRAINT "replaced_invites_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_case_images" ADD CONSTRAINT "report_case_images_case_id_report_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."report_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "replaced_invites_invite_code_index" ON "replaced_invites" USING btree ("invite_code");--> statement-breakpoint
UPDATE "sign_in_codes" SET "other_attempt_count" = "attempt_count";--> statement-breakpoint
INSERT INTO "report_case_images" ("case_id", "content")
SELECT "report_cases"."id", "images"."content"
FROM "report_cases"
JOIN "messages" ON "messages"."id" = "report_cases"."message_id"
JOIN "images" ON "images"."id" = "messages"."image_id"
WHERE "report_cases"."status" = 'open';--> statement-breakpoint
-- Converts each stored export into the chunks of its three files.
DO $$
DECLARE
	chunk_length CONSTANT integer := 2000000;
	stored record;
BEGIN
	FOR stored IN SELECT "id", "data" FROM "data_exports" WHERE "data" IS NOT NULL LOOP
		DECLARE
			json_text text := stored.data::text;
		BEGIN
			INSERT INTO "data_export_chunks" ("export_id", "attempt", "file_name", "chunk_index", "content")
			SELECT stored.id, 0, 'wayfellow-export.json', chunk_number, substr(json_text, chunk_number * chunk_length + 1, chunk_length)
			FROM generate_series(0, (length(json_text) - 1) / chunk_length) AS chunk_number
			UNION ALL
			SELECT stored.id, 0, 'wayfellow-daily-activity.csv', 0, concat(E'date,steps,distanceM\n', string_agg(
				format(E'%s,%s,%s\n', item->>'date', item->>'steps', item->>'distanceM'), '' ORDER BY ordinal))
			FROM json_array_elements(stored.data->'dailyActivity') WITH ORDINALITY AS items (item, ordinal)
			UNION ALL
			SELECT stored.id, 0, 'wayfellow-weigh-ins.csv', 0, concat(E'date,kg,seasonId,isScored\n', string_agg(
				format(E'%s,%s,%s,%s\n', item->>'date', item->>'kg', item->>'seasonId', CASE WHEN item->>'isScored' = 'true' THEN 1 END), '' ORDER BY ordinal))
			FROM json_array_elements(stored.data->'weighIns') WITH ORDINALITY AS items (item, ordinal);
		END;
	END LOOP;
END $$;--> statement-breakpoint
UPDATE "data_exports" SET "status" = 'ready' WHERE "data" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "data_exports" DROP COLUMN "data";
