DROP INDEX "pilgrims_flight";--> statement-breakpoint
ALTER TABLE "stays" ADD COLUMN "hotel_id" uuid;--> statement-breakpoint
UPDATE stays SET hotel_id = rooms.hotel_id FROM rooms WHERE rooms.id = room_id;--> statement-breakpoint
ALTER TABLE "pilgrims" ADD COLUMN "details_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL;--> statement-breakpoint
CREATE INDEX "rooms_number" ON "rooms" USING btree (length(number),"number","id");--> statement-breakpoint
CREATE INDEX "stays_open_hotel" ON "stays" USING btree ("hotel_id") WHERE check_out_at is null;--> statement-breakpoint
CREATE INDEX "pilgrims_flight" ON "pilgrims" USING btree ("flight_id","status","group_key","needs_wheelchair");--> statement-breakpoint
-- Only a receive changes the status from expected to received, and it changes no other detail.
CREATE OR REPLACE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid = pg_current_xact_id();
  IF NOT (OLD.status = 'expected' AND NEW.status = 'received') THEN
    NEW.details_xid = NEW.change_xid;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE FUNCTION set_stay_hotel() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.hotel_id = (SELECT hotel_id FROM rooms WHERE id = NEW.room_id);
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER set_stay_hotel BEFORE INSERT ON stays FOR EACH ROW
  WHEN (NEW.hotel_id IS NULL)
  EXECUTE FUNCTION set_stay_hotel();
--> statement-breakpoint
CREATE FUNCTION update_stay_hotels() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE stays SET hotel_id = NEW.hotel_id WHERE room_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER update_stay_hotels AFTER UPDATE ON rooms FOR EACH ROW
  WHEN (OLD.hotel_id <> NEW.hotel_id)
  EXECUTE FUNCTION update_stay_hotels();
