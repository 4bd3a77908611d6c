-- Up Migration

-- The geohash of length 5: 13 longitude bits interleaved with 12 latitude bits.
-- A point on a cell boundary belongs to the lower cell, as in the app's geohash library.
CREATE FUNCTION encode_tile_key(lat double precision, lng double precision) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  column_index integer := greatest(ceil((lng::numeric + 180) * 8192 / 360) - 1, 0);
  row_index integer := greatest(ceil((lat::numeric + 90) * 4096 / 180) - 1, 0);
  bits integer := 0;
  tile_key text := '';
BEGIN
  FOR bit_index IN 0..12 LOOP
    bits := bits
      | (((column_index >> bit_index) & 1) << (2 * bit_index))
      | (((row_index >> bit_index) & 1) << (2 * bit_index + 1));
  END LOOP;
  FOR character_index IN REVERSE 4..0 LOOP
    tile_key := tile_key
      || substr('0123456789bcdefghjkmnpqrstuvwxyz', ((bits >> (5 * character_index)) & 31) + 1, 1);
  END LOOP;
  RETURN tile_key;
END $$;

-- True for an array of at most 14 {open, close} objects with 00:00 <= open < close <= 29:59.
CREATE FUNCTION is_interval_array(intervals jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT jsonb_array_length(intervals) <= 14 AND intervals = jsonb_path_query_array(
    intervals,
    '$[*] ? (@.open like_regex "^([01][0-9]|2[0-3]):[0-5][0-9]$"
      && @.close like_regex "^[0-2][0-9]:[0-5][0-9]$" && @.open < @.close)'
  )
$$;

CREATE TABLE spots (
  id text PRIMARY KEY DEFAULT left(replace(gen_random_uuid()::text, '-', ''), 12)
    CHECK (id ~ '^[A-Za-z0-9_-]+$' AND length(id) <= 64),
  name text NOT NULL CHECK (name <> ''),
  name_en text,
  category text NOT NULL CHECK (category IN ('cafe', 'family_restaurant', 'fast_food', 'other')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  tile_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (encode_tile_key(lat, lng)) STORED,
  address text NOT NULL,
  postal_code text CHECK (postal_code ~ '^[0-9]{7}$'),
  prefecture text NOT NULL,
  is_inside_gate boolean NOT NULL DEFAULT false,
  outlet_note text,
  outlet_evidence text NOT NULL DEFAULT 'store' CHECK (outlet_evidence IN ('store', 'chain')),
  pc_friendly boolean NOT NULL DEFAULT true,
  has_wifi boolean,
  hours jsonb NOT NULL DEFAULT '[]' CHECK (
    is_interval_array(hours)
    AND hours = jsonb_path_query_array(hours, '$[*] ? (@.day >= 0 && @.day <= 6)')
  ),
  holiday_hours jsonb CHECK (is_interval_array(holiday_hours)),
  closed_days jsonb NOT NULL DEFAULT '{"weekdays": [], "irregular": false, "note": null}' CHECK (
    closed_days @? 'strict $ ? (@.weekdays.type() == "array" && @.irregular.type() == "boolean"
      && (@.note.type() == "string" || @.note.type() == "null"))'
    AND closed_days -> 'weekdays' <@ '[0, 1, 2, 3, 4, 5, 6]'
  ),
  hours_note text,
  source_name text NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'flagged', 'hidden')),
  report_count integer NOT NULL DEFAULT 0 CHECK (report_count >= 0),
  last_verified_at date CHECK (isfinite(last_verified_at)),
  updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX spots_visible_by_tile ON spots (tile_key) WHERE status <> 'hidden';

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := now();
  RETURN NEW;
END $$;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON spots
FOR EACH ROW EXECUTE FUNCTION set_updated_at();

-- `version` is the id of the last transaction that changed a spot in the tile. Server processes
-- key their response caches by it, so every write, plain SQL included, invalidates all of them.
CREATE TABLE tile_versions (
  tile_key text COLLATE "C" PRIMARY KEY,
  version xid8 NOT NULL
);

CREATE FUNCTION update_tile_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Two commits that update the same tiles in a different order would deadlock without this lock.
  PERFORM pg_advisory_xact_lock(hashtext('tile_versions'));
  INSERT INTO tile_versions (tile_key, version)
  SELECT DISTINCT tile_key, pg_current_xact_id()
  FROM (VALUES (OLD.tile_key), (NEW.tile_key)) AS changed_tiles (tile_key)
  WHERE tile_key IS NOT NULL
  ON CONFLICT (tile_key) DO UPDATE SET version = excluded.version
  WHERE tile_versions.version <> excluded.version;
  RETURN NULL;
END $$;

-- Deferred to commit, so that a transaction takes all of its spot locks before any tile lock.
CREATE CONSTRAINT TRIGGER update_tile_version AFTER INSERT OR UPDATE OR DELETE ON spots
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_tile_version();

CREATE FUNCTION update_all_tile_versions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE tile_versions SET version = pg_current_xact_id();
  RETURN NULL;
END $$;

CREATE TRIGGER update_all_tile_versions AFTER TRUNCATE ON spots
EXECUTE FUNCTION update_all_tile_versions();

-- Down Migration

DROP TABLE tile_versions, spots;
DROP FUNCTION update_all_tile_versions, update_tile_version, set_updated_at, is_interval_array,
  encode_tile_key;
