CREATE TABLE "sync_times" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"health_synced_at" timestamp with time zone
);
--> statement-breakpoint
DROP INDEX "activity_evidence_user_id_submitted_at_index";--> statement-breakpoint
ALTER TABLE "activity_evidence" ADD COLUMN "installation_id" uuid;--> statement-breakpoint
ALTER TABLE "activity_evidence" ADD COLUMN "clock_offset_ms" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "activity_evidence" ADD COLUMN "is_compacted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_times" ADD CONSTRAINT "sync_times_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_evidence_uncompacted_index" ON "activity_evidence" USING btree ("date") WHERE not "activity_evidence"."is_compacted";--> statement-breakpoint
CREATE INDEX "activity_evidence_late_index" ON "activity_evidence" USING btree ("user_id","date") WHERE "activity_evidence"."reject_reason" = 'late';--> statement-breakpoint
INSERT INTO "sync_times" ("user_id", "synced_at", "health_synced_at")
SELECT "user_id", max("submitted_at"), max("submitted_at") FILTER (WHERE "source" = 'health_store')
FROM "activity_evidence" GROUP BY "user_id";
