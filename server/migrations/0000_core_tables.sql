CREATE TYPE "public"."staff_language" AS ENUM('ar', 'en', 'ur', 'id');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('supervisor', 'lead', 'admin');--> statement-breakpoint
CREATE TYPE "public"."flight_status" AS ENUM('scheduled', 'active', 'landed', 'cancelled', 'diverted');--> statement-breakpoint
CREATE TYPE "public"."issue_category" AS ENUM('medical', 'documents', 'baggage', 'missingPerson', 'other');--> statement-breakpoint
CREATE TYPE "public"."pilgrim_event_kind" AS ENUM('received', 'receiveUndone', 'checkedIn', 'moved', 'checkedOut', 'reactivated', 'issueReported', 'issueResolved');--> statement-breakpoint
CREATE TYPE "public"."city" AS ENUM('Makkah', 'Madinah', 'Jeddah', 'other');--> statement-breakpoint
CREATE TYPE "public"."room_gender" AS ENUM('m', 'f', 'family');--> statement-breakpoint
CREATE TYPE "public"."notification_category" AS ENUM('flight', 'housing', 'team');--> statement-breakpoint
CREATE TYPE "public"."notification_target_type" AS ENUM('flight', 'pilgrim', 'task', 'meeting', 'none');--> statement-breakpoint
CREATE TYPE "public"."gender" AS ENUM('m', 'f');--> statement-breakpoint
CREATE TYPE "public"."pilgrim_status" AS ENUM('expected', 'received', 'housed', 'checkedOut');--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"staff_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"request_hash" text NOT NULL,
	"saved_result" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_staff_id_key_hash_pk" PRIMARY KEY("staff_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"staff_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"must_change_password" boolean DEFAULT false NOT NULL,
	"role" "staff_role" NOT NULL,
	"team_id" uuid,
	"language" "staff_language" DEFAULT 'en' NOT NULL,
	"push_token" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "staff_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flights" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"flight_code" text NOT NULL,
	"origin_iata" text NOT NULL,
	"arrival_iata" text NOT NULL,
	"scheduled_arrival" timestamp (3) with time zone NOT NULL,
	"estimated_arrival" timestamp (3) with time zone,
	"arrival_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(estimated_arrival, scheduled_arrival)) STORED NOT NULL,
	"scheduled_date" date GENERATED ALWAYS AS ((scheduled_arrival at time zone interval '3 hours')::date) STORED NOT NULL,
	"status" "flight_status" DEFAULT 'scheduled' NOT NULL,
	"expected_count" integer DEFAULT 0 NOT NULL,
	"last_synced_at" timestamp (3) with time zone,
	"synced_arrival" timestamp (3) with time zone NOT NULL,
	"announced_arrival" timestamp (3) with time zone NOT NULL,
	"synced_status" "flight_status" NOT NULL,
	CONSTRAINT "flights_code_date_unique" UNIQUE("flight_code","scheduled_date")
);
--> statement-breakpoint
CREATE TABLE "issues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pilgrim_id" uuid NOT NULL,
	"category" "issue_category" NOT NULL,
	"note" text NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"reported_by" uuid NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"resolved_by" uuid
);
--> statement-breakpoint
CREATE TABLE "pilgrim_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pilgrim_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"pilgrim_id" uuid NOT NULL,
	"kind" "pilgrim_event_kind" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"by_staff" uuid NOT NULL,
	"room_id" uuid,
	"issue_category" "issue_category",
	"note" text
);
--> statement-breakpoint
CREATE TABLE "hotels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"city" "city" NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hotel_id" uuid NOT NULL,
	"number" text NOT NULL,
	"capacity" smallint NOT NULL,
	"gender" "room_gender" NOT NULL,
	"is_accessible" boolean DEFAULT false NOT NULL,
	CONSTRAINT "rooms_hotel_number_unique" UNIQUE("hotel_id","number")
);
--> statement-breakpoint
CREATE TABLE "stays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pilgrim_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"check_in_at" timestamp (3) with time zone NOT NULL,
	"check_out_at" timestamp (3) with time zone,
	"by_staff" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_reads" (
	"notification_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	CONSTRAINT "notification_reads_staff_id_notification_id_pk" PRIMARY KEY("staff_id","notification_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" "notification_category" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"message_key" text,
	"message_params" jsonb,
	"target_type" "notification_target_type" DEFAULT 'none' NOT NULL,
	"target_id" uuid,
	"audience_team_id" uuid,
	"audience_staff_id" uuid,
	"sender_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"on_duty_date" date NOT NULL,
	"phone" text
);
--> statement-breakpoint
CREATE TABLE "pilgrims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full_name" text NOT NULL,
	"national_id" text,
	"passport_no" text,
	"card_code" text,
	"nationality" text NOT NULL,
	"gender" "gender" NOT NULL,
	"flight_id" uuid,
	"arrival_date" date,
	"group_name" text,
	"group_key" text,
	"guide_id" uuid,
	"family_code" text,
	"birth_year" smallint,
	"needs_wheelchair" boolean DEFAULT false NOT NULL,
	"status" "pilgrim_status" DEFAULT 'expected' NOT NULL,
	"received_at" timestamp (3) with time zone,
	"received_by" uuid,
	"receive_op_id" text,
	"notes" text DEFAULT '' NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "renamed_records" (
	"record_id" uuid NOT NULL,
	"change_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_state" (
	"sync_epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_pilgrim_id_pilgrims_id_fk" FOREIGN KEY ("pilgrim_id") REFERENCES "public"."pilgrims"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_reported_by_staff_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_resolved_by_staff_id_fk" FOREIGN KEY ("resolved_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pilgrim_events" ADD CONSTRAINT "pilgrim_events_pilgrim_id_pilgrims_id_fk" FOREIGN KEY ("pilgrim_id") REFERENCES "public"."pilgrims"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pilgrim_events" ADD CONSTRAINT "pilgrim_events_by_staff_staff_id_fk" FOREIGN KEY ("by_staff") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_hotel_id_hotels_id_fk" FOREIGN KEY ("hotel_id") REFERENCES "public"."hotels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_pilgrim_id_pilgrims_id_fk" FOREIGN KEY ("pilgrim_id") REFERENCES "public"."pilgrims"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_by_staff_staff_id_fk" FOREIGN KEY ("by_staff") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_reads" ADD CONSTRAINT "notification_reads_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_reads" ADD CONSTRAINT "notification_reads_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_audience_team_id_teams_id_fk" FOREIGN KEY ("audience_team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_audience_staff_id_staff_id_fk" FOREIGN KEY ("audience_staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_sender_id_staff_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pilgrims" ADD CONSTRAINT "pilgrims_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pilgrims" ADD CONSTRAINT "pilgrims_guide_id_guides_id_fk" FOREIGN KEY ("guide_id") REFERENCES "public"."guides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pilgrims" ADD CONSTRAINT "pilgrims_received_by_staff_id_fk" FOREIGN KEY ("received_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_staff" ON "sessions" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "staff_team" ON "staff" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "flights_arrival" ON "flights" USING btree ("arrival_at","id");--> statement-breakpoint
CREATE INDEX "issues_pilgrim" ON "issues" USING btree ("pilgrim_id");--> statement-breakpoint
CREATE INDEX "issues_open" ON "issues" USING btree ("reported_at","id") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "pilgrim_events_pilgrim" ON "pilgrim_events" USING btree ("pilgrim_id");--> statement-breakpoint
CREATE UNIQUE INDEX "stays_open_pilgrim_unique" ON "stays" USING btree ("pilgrim_id") WHERE check_out_at is null;--> statement-breakpoint
CREATE INDEX "stays_pilgrim" ON "stays" USING btree ("pilgrim_id");--> statement-breakpoint
CREATE INDEX "stays_room" ON "stays" USING btree ("room_id","check_out_at");--> statement-breakpoint
CREATE INDEX "notifications_created" ON "notifications" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "guides_on_duty_date" ON "guides" USING btree ("on_duty_date");--> statement-breakpoint
CREATE INDEX "guides_name" ON "guides" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "pilgrims_passport_no" ON "pilgrims" USING btree ("passport_no") WHERE passport_no is not null;--> statement-breakpoint
CREATE INDEX "pilgrims_national_id" ON "pilgrims" USING btree ("national_id") WHERE national_id is not null;--> statement-breakpoint
CREATE INDEX "pilgrims_card_code" ON "pilgrims" USING btree ("card_code") WHERE card_code is not null;--> statement-breakpoint
CREATE INDEX "pilgrims_flight" ON "pilgrims" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "pilgrims_arrival_date" ON "pilgrims" USING btree ("arrival_date") WHERE arrival_date is not null;--> statement-breakpoint
CREATE INDEX "pilgrims_group" ON "pilgrims" USING btree ("group_key");--> statement-breakpoint
CREATE INDEX "pilgrims_guide" ON "pilgrims" USING btree ("guide_id");--> statement-breakpoint
CREATE INDEX "pilgrims_name" ON "pilgrims" USING btree ("full_name","id");--> statement-breakpoint
CREATE INDEX "pilgrims_awaiting_room" ON "pilgrims" USING btree ("full_name","id") WHERE status = 'received';--> statement-breakpoint
CREATE INDEX "pilgrims_search" ON "pilgrims" USING gin (array_to_tsvector(string_to_array(search_text, ' ')));--> statement-breakpoint
CREATE INDEX "pilgrims_change_xid" ON "pilgrims" USING btree ("change_xid");--> statement-breakpoint
CREATE INDEX "renamed_records_change_xid" ON "renamed_records" USING btree ("change_xid");