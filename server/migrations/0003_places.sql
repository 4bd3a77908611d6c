-- Up Migration

-- `places:import` replaces the rows of these three tables together, and nothing else writes them.
-- They have no foreign keys, whose checks would take longer than the import itself.

CREATE TABLE places (
  -- Also the rank: among equally good matches, the lowest id is listed first.
  id integer PRIMARY KEY,
  name text NOT NULL,
  name_en text NOT NULL,
  prefecture text NOT NULL,
  place_type text NOT NULL CHECK (place_type IN ('station', 'airport', 'municipality', 'town')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  is_approximate boolean NOT NULL
);

CREATE TABLE place_keys (
  key_type text COLLATE "C" NOT NULL,
  -- In the C collation, the keys with one prefix are one range of the index.
  key text COLLATE "C" NOT NULL,
  place_id integer NOT NULL,
  -- The place's prefecture and municipality, such as 北海道札幌市中央区.
  area text COLLATE "C" NOT NULL,
  PRIMARY KEY (key_type, key, place_id)
);

CREATE TABLE postal_codes (
  postal_code text COLLATE "C" NOT NULL,
  place_id integer NOT NULL,
  PRIMARY KEY (postal_code, place_id)
);

-- Down Migration

DROP TABLE postal_codes, place_keys, places;
