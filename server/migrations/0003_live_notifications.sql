CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE INDEX "notifications_for_everyone" ON "notifications" USING btree ("created_at") WHERE audience_team_id is null and audience_staff_id is null;--> statement-breakpoint
CREATE INDEX "notifications_for_team" ON "notifications" USING btree ("audience_team_id","created_at") WHERE audience_team_id is not null;--> statement-breakpoint
CREATE INDEX "notifications_for_staff" ON "notifications" USING btree ("audience_staff_id","created_at") WHERE audience_staff_id is not null;--> statement-breakpoint
CREATE INDEX "notifications_notice_sender" ON "notifications" USING btree ("sender_id","created_at") WHERE message_key is null;