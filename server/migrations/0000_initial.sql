CREATE TABLE "address_bans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"address_hash" text NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "address_bans_addressHash_unique" UNIQUE("address_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"parent_id" uuid,
	"token_hash" text NOT NULL,
	"token_expires_at" timestamp with time zone NOT NULL,
	"refresh_hash" text NOT NULL,
	"refresh_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_refreshHash_unique" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_address_hash_purpose_pk" PRIMARY KEY("address_hash","purpose")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text,
	"display_name" text NOT NULL,
	"has_chosen_name" boolean DEFAULT false NOT NULL,
	"birth_date" date,
	"calendar" jsonb NOT NULL,
	"units" text DEFAULT 'kg' NOT NULL,
	"disclaimer_accepted_at" timestamp with time zone,
	"health_access" text DEFAULT 'unknown' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"suspension_reason" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_authId_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "data_exports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"data" json,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_evidence" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "activity_evidence_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"device_source" text NOT NULL,
	"date" date NOT NULL,
	"steps" integer NOT NULL,
	"distance_m" integer NOT NULL,
	"samples" jsonb NOT NULL,
	"span" jsonb NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	"verdict" text DEFAULT 'pending' NOT NULL,
	"reject_reason" text
);
--> statement-breakpoint
CREATE TABLE "feed_preferences" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"read_up_to" timestamp (3) with time zone,
	CONSTRAINT "feed_preferences_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"author_id" uuid,
	"kind" text NOT NULL,
	"body" text NOT NULL,
	"image_id" uuid,
	"image_aspect_ratio" double precision,
	"offensive" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"erased" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"emoji" text NOT NULL,
	CONSTRAINT "reactions_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"image_id" uuid,
	"owner_id" uuid NOT NULL,
	"invite_code" text NOT NULL,
	"invite_expires_at" timestamp with time zone NOT NULL,
	"invite_version" integer DEFAULT 1 NOT NULL,
	"max_members" integer NOT NULL,
	"challenge_rules" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "groups_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"joined_date" date NOT NULL,
	"removed_at_invite_version" integer,
	CONSTRAINT "memberships_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "cheers" (
	"sender_id" uuid NOT NULL,
	"date" date NOT NULL,
	"recipient_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"hidden" boolean NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "cheers_sender_id_date_recipient_id_pk" PRIMARY KEY("sender_id","date","recipient_id")
);
--> statement-breakpoint
CREATE TABLE "trails" (
	"group_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"trail_key" text NOT NULL,
	"erased_steps" integer DEFAULT 0 NOT NULL,
	"erased_up_to_date" date NOT NULL,
	CONSTRAINT "trails_group_id_start_date_pk" PRIMARY KEY("group_id","start_date")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"subject_hash" text NOT NULL,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rate_limit_counters_subject_hash_name_pk" PRIMARY KEY("subject_hash","name")
);
--> statement-breakpoint
CREATE TABLE "blocked_messages" (
	"blocker_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	CONSTRAINT "blocked_messages_blocker_id_message_id_pk" PRIMARY KEY("blocker_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "console_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"moderator_email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "escalation_mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient" text NOT NULL,
	"cause" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderation_log_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"moderator_email" text NOT NULL,
	"action" text NOT NULL,
	"target_user_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "report_cases_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"group_id" uuid NOT NULL,
	"message_id" uuid,
	"target_user_id" uuid,
	"message_body" text,
	"status" text DEFAULT 'open' NOT NULL,
	"hidden_by" text,
	"owner_action" text,
	"escalation_cause" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"note" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "day_scores" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"steps" integer NOT NULL,
	"distance_m" integer NOT NULL,
	"daily_value" integer NOT NULL,
	"daily_completed_at" timestamp with time zone,
	"weekly_completed_at" timestamp with time zone,
	"points" integer NOT NULL,
	CONSTRAINT "day_scores_date_user_id_group_id_pk" PRIMARY KEY("date","user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "streaks" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"current" integer NOT NULL,
	"best" integer NOT NULL,
	"last_completed_date" date,
	"expires_at" timestamp with time zone,
	CONSTRAINT "streaks_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "season_results" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"season_id" uuid NOT NULL,
	"user_id" uuid,
	"rank" integer NOT NULL,
	"points" integer NOT NULL,
	CONSTRAINT "season_results_seasonId_userId_unique" UNIQUE("season_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"type" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"finalized_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "weigh_ins" (
	"user_id" uuid NOT NULL,
	"season_id" uuid NOT NULL,
	"date" date NOT NULL,
	"grams" integer NOT NULL,
	"is_scored" boolean NOT NULL,
	CONSTRAINT "weigh_ins_user_id_season_id_date_pk" PRIMARY KEY("user_id","season_id","date")
);
--> statement-breakpoint
CREATE TABLE "weight_goals" (
	"user_id" uuid NOT NULL,
	"season_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"start_grams" integer NOT NULL,
	"goal_grams" integer NOT NULL,
	"is_ranked" boolean NOT NULL,
	"joined_date" date NOT NULL,
	"first_weigh_in_date" date,
	"forfeited_weeks" integer[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "weight_goals_user_id_season_id_pk" PRIMARY KEY("user_id","season_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "data_exports" ADD CONSTRAINT "data_exports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_evidence" ADD CONSTRAINT "activity_evidence_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_preferences" ADD CONSTRAINT "feed_preferences_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_preferences" ADD CONSTRAINT "feed_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_group_id_feeds_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."feeds"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trails" ADD CONSTRAINT "trails_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_messages" ADD CONSTRAINT "blocked_messages_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_messages" ADD CONSTRAINT "blocked_messages_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_report_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."report_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_scores" ADD CONSTRAINT "day_scores_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_scores" ADD CONSTRAINT "day_scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streaks" ADD CONSTRAINT "streaks_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streaks" ADD CONSTRAINT "streaks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "season_results" ADD CONSTRAINT "season_results_season_id_seasons_id_fk" FOREIGN KEY ("season_id") REFERENCES "public"."seasons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "season_results" ADD CONSTRAINT "season_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "seasons_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weigh_ins" ADD CONSTRAINT "weigh_ins_goal_fk" FOREIGN KEY ("user_id","season_id") REFERENCES "public"."weight_goals"("user_id","season_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weight_goals" ADD CONSTRAINT "weight_goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_family_id_index" ON "sessions" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "sessions_refresh_expires_at_index" ON "sessions" USING btree ("refresh_expires_at");--> statement-breakpoint
CREATE INDEX "data_exports_user_id_index" ON "data_exports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "activity_evidence_user_id_date_index" ON "activity_evidence" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "activity_evidence_user_id_submitted_at_index" ON "activity_evidence" USING btree ("user_id","submitted_at");--> statement-breakpoint
CREATE INDEX "activity_evidence_pending_index" ON "activity_evidence" USING btree ("user_id","sequence") WHERE "activity_evidence"."verdict" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "messages_group_id_created_at_index" ON "messages" USING btree ("group_id","created_at");--> statement-breakpoint
CREATE INDEX "messages_group_id_changed_at_index" ON "messages" USING btree ("group_id","changed_at");--> statement-breakpoint
CREATE INDEX "messages_author_id_index" ON "messages" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "messages_image_id_index" ON "messages" USING btree ("image_id") WHERE "messages"."image_id" is not null;--> statement-breakpoint
CREATE INDEX "reactions_user_id_index" ON "reactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "images_group_id_index" ON "images" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "images_uploader_id_index" ON "images" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "images_expires_at_index" ON "images" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "cheers_recipient_id_dismissed_index" ON "cheers" USING btree ("recipient_id","dismissed");--> statement-breakpoint
CREATE INDEX "cheers_group_id_index" ON "cheers" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "cheers_sent_at_index" ON "cheers" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "rate_limit_counters_expires_at_index" ON "rate_limit_counters" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "blocked_messages_message_id_index" ON "blocked_messages" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "moderation_log_target_user_id_index" ON "moderation_log" USING btree ("target_user_id");--> statement-breakpoint
CREATE INDEX "report_cases_group_id_index" ON "report_cases" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "report_cases_target_user_id_index" ON "report_cases" USING btree ("target_user_id");--> statement-breakpoint
CREATE INDEX "report_cases_open_index" ON "report_cases" USING btree ("sequence") WHERE "report_cases"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "reports_case_id_reporter_id_index" ON "reports" USING btree ("case_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "day_scores_user_id_index" ON "day_scores" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "day_scores_member_totals_index" ON "day_scores" USING btree ("group_id","user_id","date","points","steps");--> statement-breakpoint
CREATE INDEX "day_scores_date_totals_index" ON "day_scores" USING btree ("group_id","date","user_id","steps");--> statement-breakpoint
CREATE INDEX "streaks_group_id_index" ON "streaks" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "season_results_user_id_index" ON "season_results" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "seasons_group_id_type_start_date_index" ON "seasons" USING btree ("group_id","type","start_date");--> statement-breakpoint
CREATE INDEX "seasons_provisional_index" ON "seasons" USING btree ("end_date") WHERE "seasons"."finalized_at" is null;--> statement-breakpoint
CREATE INDEX "weight_goals_season_id_index" ON "weight_goals" USING btree ("season_id");