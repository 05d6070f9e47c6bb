DROP INDEX "notifications_created";--> statement-breakpoint
CREATE INDEX "hotels_name" ON "hotels" USING btree ("name","id");