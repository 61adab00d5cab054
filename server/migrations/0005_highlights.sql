CREATE TABLE "highlight_derivations" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"derived_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "feed_preferences" ADD COLUMN "shares_highlights" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "highlight" jsonb;--> statement-breakpoint
ALTER TABLE "highlight_derivations" ADD CONSTRAINT "highlight_derivations_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;