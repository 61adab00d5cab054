CREATE TABLE "activity_summaries" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"next_date" date NOT NULL,
	"summary" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "activity_summaries" ADD CONSTRAINT "activity_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_evidence_live_index" ON "activity_evidence" USING btree ("user_id","date") WHERE "activity_evidence"."source" = 'live_session' and "activity_evidence"."verdict" = 'verified';