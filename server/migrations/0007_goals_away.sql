CREATE TABLE "away_days" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "away_days_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "daily_steps" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"steps" integer NOT NULL,
	CONSTRAINT "daily_steps_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "step_goals" (
	"user_id" uuid NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date,
	"steps" integer NOT NULL,
	CONSTRAINT "step_goals_user_id_first_date_pk" PRIMARY KEY("user_id","first_date")
);
--> statement-breakpoint
DROP INDEX "day_scores_member_totals_index";--> statement-breakpoint
ALTER TABLE "day_scores" ADD COLUMN "goal_percent" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "away_days" ADD CONSTRAINT "away_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_steps" ADD CONSTRAINT "daily_steps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "step_goals" ADD CONSTRAINT "step_goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "day_scores_member_totals_index" ON "day_scores" USING btree ("group_id","user_id","date","points","steps","distance_m","weekly_completed_at","goal_percent");--> statement-breakpoint
INSERT INTO "daily_steps" ("user_id", "date", "steps")
SELECT "user_id", "date", max("steps") FROM "day_scores" GROUP BY "user_id", "date";
