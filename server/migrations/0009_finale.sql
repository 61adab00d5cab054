CREATE TABLE "erased_awards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"scores" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "season_results" ADD COLUMN "summary" jsonb;--> statement-breakpoint
ALTER TABLE "erased_awards" ADD CONSTRAINT "erased_awards_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "erased_awards_group_id_week_start_index" ON "erased_awards" USING btree ("group_id","week_start");