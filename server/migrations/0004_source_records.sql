-- Up Migration

-- What each source says about each store, stores without an outlet included.
CREATE TABLE source_records (
  source_name text NOT NULL,
  record_key text NOT NULL,
  -- No foreign key: a store that stops being a spot gets the same id when it becomes one again.
  spot_id text,
  fields jsonb NOT NULL,
  PRIMARY KEY (source_name, record_key)
);

-- The values last derived from source_records. A column of spots that differs from them is an
-- operator's correction, and a row without a spot is an operator's removal. Imports keep both.
CREATE TABLE derived_spots (
  spot_id text PRIMARY KEY,
  fields jsonb NOT NULL
);

-- Down Migration

DROP TABLE derived_spots, source_records;
