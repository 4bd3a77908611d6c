-- Up Migration

CREATE TABLE reports (
  id text PRIMARY KEY,
  spot_id text NOT NULL REFERENCES spots ON DELETE CASCADE,
  reason text NOT NULL
    CHECK (reason IN ('no_outlet', 'not_for_customers', 'closed_permanently', 'hours_wrong')),
  comment text NOT NULL CHECK (char_length(comment) <= 200),
  device_token text NOT NULL,
  state text NOT NULL DEFAULT 'new' CHECK (state IN ('new', 'applied', 'dismissed')),
  -- The device's clock. No rule reads it.
  created_at timestamptz NOT NULL,
  -- The database's clock, which the 24-hour and 90-day rules use.
  received_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX reports_by_spot ON reports (spot_id, received_at);

CREATE FUNCTION reset_verified_spot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.status := 'active';
  NEW.report_count := 0;
  UPDATE reports SET state = 'dismissed' WHERE spot_id = NEW.id AND state <> 'dismissed';
  RETURN NEW;
END $$;

-- Fires whenever an UPDATE assigns a date to last_verified_at, even the date that it already has,
-- so that a second verification on one day also resets the spot.
CREATE TRIGGER reset_verified_spot BEFORE UPDATE OF last_verified_at ON spots
FOR EACH ROW WHEN (NEW.last_verified_at IS NOT NULL) EXECUTE FUNCTION reset_verified_spot();

-- Down Migration

DROP FUNCTION reset_verified_spot CASCADE;
DROP TABLE reports;
