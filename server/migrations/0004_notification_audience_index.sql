DROP INDEX "notifications_for_everyone";--> statement-breakpoint
DROP INDEX "notifications_for_team";--> statement-breakpoint
DROP INDEX "notifications_for_staff";--> statement-breakpoint
CREATE INDEX "notifications_audience" ON "notifications" USING btree (coalesce(audience_staff_id, audience_team_id, '00000000-0000-0000-0000-000000000000'),"created_at");