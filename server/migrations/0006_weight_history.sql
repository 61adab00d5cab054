CREATE TABLE "personal_weigh_ins" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"grams" integer NOT NULL,
	CONSTRAINT "personal_weigh_ins_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "distance_units" text DEFAULT 'km' NOT NULL;--> statement-breakpoint
ALTER TABLE "weight_goals" ADD COLUMN "final_points" integer;--> statement-breakpoint
ALTER TABLE "personal_weigh_ins" ADD CONSTRAINT "personal_weigh_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
UPDATE "users" SET "distance_units" = 'mi' WHERE "units" = 'lb';
