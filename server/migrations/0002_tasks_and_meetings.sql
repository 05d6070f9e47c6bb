CREATE TYPE "public"."meeting_status" AS ENUM('scheduled', 'inProgress', 'done', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."task_kind" AS ENUM('program', 'companyEvaluation', 'internal', 'hajjAffairsOffice');--> statement-breakpoint
CREATE TYPE "public"."task_priority" AS ENUM('low', 'normal', 'high');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('pending', 'inProgress', 'delayed', 'suspended', 'done');--> statement-breakpoint
CREATE TABLE "meeting_participants" (
	"meeting_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	CONSTRAINT "meeting_participants_meeting_id_staff_id_pk" PRIMARY KEY("meeting_id","staff_id")
);
--> statement-breakpoint
CREATE TABLE "meetings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"place" text DEFAULT '' NOT NULL,
	"status" "meeting_status" DEFAULT 'scheduled' NOT NULL,
	"organizer_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "task_events_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"task_id" uuid NOT NULL,
	"from_status" "task_status" NOT NULL,
	"to_status" "task_status" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"by_staff" uuid,
	"comment" text
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"kind" "task_kind" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"assignee_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"priority" "task_priority" NOT NULL,
	"status" "task_status" DEFAULT 'pending' NOT NULL,
	"is_delay_recorded" boolean DEFAULT false NOT NULL,
	"list_rank" smallint GENERATED ALWAYS AS (case status when 'delayed' then 0 when 'done' then 2 else 1 end) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "meeting_participants" ADD CONSTRAINT "meeting_participants_meeting_id_meetings_id_fk" FOREIGN KEY ("meeting_id") REFERENCES "public"."meetings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meeting_participants" ADD CONSTRAINT "meeting_participants_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_organizer_id_staff_id_fk" FOREIGN KEY ("organizer_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_events" ADD CONSTRAINT "task_events_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_events" ADD CONSTRAINT "task_events_by_staff_staff_id_fk" FOREIGN KEY ("by_staff") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_staff_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_creator_id_staff_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "meeting_participants_staff" ON "meeting_participants" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "meetings_start" ON "meetings" USING btree ("start_at","id");--> statement-breakpoint
CREATE INDEX "meetings_end" ON "meetings" USING btree ("end_at");--> statement-breakpoint
CREATE INDEX "task_events_task" ON "task_events" USING btree ("task_id","sequence_number");--> statement-breakpoint
CREATE INDEX "tasks_list" ON "tasks" USING btree ("list_rank","due_at","id");--> statement-breakpoint
CREATE INDEX "tasks_assignee" ON "tasks" USING btree ("assignee_id","list_rank","due_at","id");--> statement-breakpoint
CREATE INDEX "tasks_status" ON "tasks" USING btree ("status","list_rank","due_at","id");--> statement-breakpoint
CREATE INDEX "tasks_counts" ON "tasks" USING btree ("kind","status");--> statement-breakpoint
CREATE INDEX "tasks_awaiting_delay" ON "tasks" USING btree ("due_at") WHERE status <> 'done' and not is_delay_recorded;