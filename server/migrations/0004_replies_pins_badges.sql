CREATE TABLE "earned_badges" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "earned_badges_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
DROP INDEX "day_scores_member_totals_index";--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "reply_to_id" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "is_pinned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "seasons" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "seasons" ADD COLUMN "prize" text;--> statement-breakpoint
ALTER TABLE "earned_badges" ADD CONSTRAINT "earned_badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_reply_to_id_index" ON "messages" USING btree ("reply_to_id") WHERE "messages"."reply_to_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_pinned_index" ON "messages" USING btree ("group_id") WHERE "messages"."is_pinned";--> statement-breakpoint
CREATE INDEX "day_scores_member_totals_index" ON "day_scores" USING btree ("group_id","user_id","date","points","steps","distance_m","weekly_completed_at");