CREATE TABLE "goal_checkpoints" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"next_date" date NOT NULL,
	"streak" integer NOT NULL,
	"best_streak" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "goal_checkpoints" ADD CONSTRAINT "goal_checkpoints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;