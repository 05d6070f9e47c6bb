INSERT INTO sync_state DEFAULT VALUES;
--> statement-breakpoint
CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid = pg_current_xact_id();
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER set_change_xid BEFORE UPDATE ON pilgrims
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();
--> statement-breakpoint
-- Renames are logged instead of written to the pilgrims who show them: that would lock pilgrims
-- after a room, the reverse of a check-in's lock order.
CREATE FUNCTION log_renamed_record() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO renamed_records (record_id) VALUES (NEW.id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER log_renamed_record AFTER UPDATE ON guides FOR EACH ROW
  WHEN ((OLD.name, OLD.phone) IS DISTINCT FROM (NEW.name, NEW.phone))
  EXECUTE FUNCTION log_renamed_record();
--> statement-breakpoint
CREATE TRIGGER log_renamed_record AFTER UPDATE ON rooms FOR EACH ROW
  WHEN ((OLD.number, OLD.hotel_id) IS DISTINCT FROM (NEW.number, NEW.hotel_id))
  EXECUTE FUNCTION log_renamed_record();
--> statement-breakpoint
CREATE TRIGGER log_renamed_record AFTER UPDATE ON hotels FOR EACH ROW
  WHEN ((OLD.name, OLD.city) IS DISTINCT FROM (NEW.name, NEW.city))
  EXECUTE FUNCTION log_renamed_record();
--> statement-breakpoint
CREATE TRIGGER log_renamed_record AFTER UPDATE ON staff FOR EACH ROW
  WHEN (OLD.name IS DISTINCT FROM NEW.name)
  EXECUTE FUNCTION log_renamed_record();
