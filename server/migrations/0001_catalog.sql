-- Up Migration

-- An object with a non-empty string for "en" and, optionally, for "ko", "ja" and "zh".
CREATE DOMAIN localized_text AS jsonb CHECK (
  jsonb_typeof(VALUE) = 'object'
  AND VALUE ? 'en'
  AND VALUE - ARRAY['en', 'ko', 'ja', 'zh'] = '{}'
  AND NOT jsonb_path_exists(VALUE, 'strict $.* ? (@.type() != "string" || @ == "")')
);

CREATE DOMAIN catalog_id AS text COLLATE "C" CHECK (VALUE ~ '^[a-z0-9-]{1,100}$');

CREATE DOMAIN month_list AS integer[] CHECK (VALUE <@ '{1,2,3,4,5,6,7,8,9,10,11,12}');

CREATE DOMAIN alias_list AS text[] CHECK (array_position(VALUE, NULL) IS NULL);

CREATE FUNCTION list_biogeographic_realms() RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT '{arctic, temperateNorthernAtlantic, temperateNorthernPacific, tropicalAtlantic,
    westernIndoPacific, centralIndoPacific, easternIndoPacific, tropicalEasternPacific,
    temperateSouthAmerica, temperateSouthernAfrica, temperateAustralasia, southernOcean,
    freshwater}'::text[]
$$;

CREATE TABLE regions (
  id catalog_id PRIMARY KEY,
  country_code text NOT NULL CHECK (country_code ~ '^[A-Z]{2}$'),
  name localized_text NOT NULL,
  -- timezone() raises an error for an unknown name. The pattern excludes the POSIX
  -- forms and abbreviations that PostgreSQL accepts and phones do not.
  time_zone text NOT NULL CHECK (
    time_zone ~ '^[A-Z][a-z]+(/[A-Z][A-Za-z_-]+)+$'
    AND timezone(time_zone, timestamptz 'epoch') IS NOT NULL
  ),
  biogeographic_realm text NOT NULL CHECK (biogeographic_realm = ANY (list_biogeographic_realms())),
  is_edited boolean NOT NULL DEFAULT true
);

CREATE TABLE spots (
  id catalog_id PRIMARY KEY,
  region_id catalog_id NOT NULL REFERENCES regions,
  name localized_text NOT NULL,
  aliases alias_list NOT NULL DEFAULT '{}',
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  position_source text CHECK (position_source ~ '^[^:]+:.+$'),
  difficulty text NOT NULL CHECK (difficulty IN ('beginner', 'intermediate', 'advanced')),
  min_depth_m double precision NOT NULL CHECK (min_depth_m >= 0),
  max_depth_m double precision NOT NULL CHECK (max_depth_m <= 330),
  activities text[] NOT NULL CHECK (cardinality(activities) > 0 AND activities <@ '{scuba, skin, snorkel}'),
  site_types text[] NOT NULL CHECK (
    cardinality(site_types) > 0
    AND site_types <@ '{reef, rockyReef, wall, wreck, cave, pinnacle, drift, channel, muck, kelp,
      lagoon, sand, seagrass, pier, artificialReef, blueHole, openWater, lake, cenote, spring,
      river, quarry, fissure}'
  ),
  entry_types text[] NOT NULL CHECK (cardinality(entry_types) > 0 AND entry_types <@ '{shore, boat, liveaboard}'),
  water_type text NOT NULL CHECK (water_type IN ('sea', 'inland')),
  hazards text[] NOT NULL DEFAULT '{}' CHECK (
    hazards <@ '{current, strongCurrent, downCurrent, surge, overhead, depth, boatTraffic,
      coldWater, lowVisibility, entanglement, difficultEntry, marineLife, altitude, remote}'
  ),
  best_months_north month_list NOT NULL CHECK (cardinality(best_months_north) > 0),
  closed_months month_list NOT NULL DEFAULT '{}',
  description localized_text NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  is_edited boolean NOT NULL DEFAULT true,
  CONSTRAINT spots_depth_order_check CHECK (min_depth_m <= max_depth_m)
);

CREATE TABLE species (
  id catalog_id PRIMARY KEY,
  category text NOT NULL CHECK (
    category IN ('fish', 'cephalopod', 'crustacean', 'mammal', 'reptile', 'coral', 'other')
  ),
  names localized_text NOT NULL,
  aliases alias_list NOT NULL DEFAULT '{}',
  scientific_name text NOT NULL CHECK (scientific_name <> ''),
  description localized_text NOT NULL,
  biogeographic_realms text[] NOT NULL CHECK (
    cardinality(biogeographic_realms) > 0 AND biogeographic_realms <@ list_biogeographic_realms()
  ),
  max_length_cm double precision NOT NULL CHECK (max_length_cm > 0 AND max_length_cm <= 10000),
  hazard text CHECK (
    hazard IN ('venomousSpines', 'venomousBite', 'sting', 'bite', 'sharpSpines', 'toxic', 'largeAnimal')
  ),
  is_edited boolean NOT NULL DEFAULT true
);

CREATE TABLE species_images (
  species_id catalog_id REFERENCES species ON DELETE CASCADE,
  variant text CHECK (variant IN ('color', 'gray')),
  webp bytea NOT NULL,
  is_edited boolean NOT NULL DEFAULT true,
  PRIMARY KEY (species_id, variant)
);

CREATE TABLE spot_species (
  spot_id catalog_id REFERENCES spots ON DELETE CASCADE,
  species_id catalog_id REFERENCES species,
  sort_order integer NOT NULL,
  PRIMARY KEY (spot_id, species_id)
);

CREATE TABLE achievements (
  id catalog_id PRIMARY KEY,
  metric text NOT NULL CHECK (
    metric IN ('dives', 'countries', 'species', 'maxDepth', 'bottomTimeMin', 'reviews', 'mySpots')
  ),
  threshold integer NOT NULL CHECK (threshold > 0),
  title localized_text NOT NULL,
  is_edited boolean NOT NULL DEFAULT true,
  CONSTRAINT achievements_depth_limit_check CHECK (metric <> 'maxDepth' OR threshold <= 40)
);

-- is_edited marks the rows that were written outside the catalogue loader, which then
-- leaves them unchanged. The loader identifies its transaction with sumbi.is_loading_catalog.
CREATE FUNCTION is_loading_catalog() RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT current_setting('sumbi.is_loading_catalog', true) IS NOT DISTINCT FROM 'on'
$$;

CREATE FUNCTION set_is_edited() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.is_edited := NOT is_loading_catalog();
  RETURN NEW;
END
$$;

CREATE TRIGGER set_is_edited BEFORE INSERT OR UPDATE ON regions FOR EACH ROW EXECUTE FUNCTION set_is_edited();
CREATE TRIGGER set_is_edited BEFORE INSERT OR UPDATE ON spots FOR EACH ROW EXECUTE FUNCTION set_is_edited();
CREATE TRIGGER set_is_edited BEFORE INSERT OR UPDATE ON species FOR EACH ROW EXECUTE FUNCTION set_is_edited();
CREATE TRIGGER set_is_edited BEFORE INSERT OR UPDATE ON species_images FOR EACH ROW EXECUTE FUNCTION set_is_edited();
CREATE TRIGGER set_is_edited BEFORE INSERT OR UPDATE ON achievements FOR EACH ROW EXECUTE FUNCTION set_is_edited();

CREATE FUNCTION mark_spot_edited() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE spots SET is_edited = true WHERE id IN (OLD.spot_id, NEW.spot_id);
  RETURN NULL;
END
$$;

CREATE TRIGGER mark_spot_edited AFTER INSERT OR UPDATE OR DELETE ON spot_species
  FOR EACH ROW WHEN (NOT is_loading_catalog()) EXECUTE FUNCTION mark_spot_edited();

-- Every write to the catalogue replaces this value, which invalidates the response cache
-- of each server instance. It is random so that a restored backup cannot repeat a value.
CREATE TABLE catalog_version (version uuid NOT NULL);
INSERT INTO catalog_version VALUES (gen_random_uuid());

CREATE FUNCTION replace_catalog_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalog_version SET version = gen_random_uuid();
  RETURN NULL;
END
$$;

CREATE TRIGGER replace_catalog_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON regions EXECUTE FUNCTION replace_catalog_version();
CREATE TRIGGER replace_catalog_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON spots EXECUTE FUNCTION replace_catalog_version();
CREATE TRIGGER replace_catalog_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON species EXECUTE FUNCTION replace_catalog_version();
CREATE TRIGGER replace_catalog_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON spot_species EXECUTE FUNCTION replace_catalog_version();
CREATE TRIGGER replace_catalog_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON achievements EXECUTE FUNCTION replace_catalog_version();

-- Down Migration

DROP TABLE catalog_version, achievements, spot_species, species_images, species, spots, regions;
DROP FUNCTION replace_catalog_version, mark_spot_edited, set_is_edited, is_loading_catalog, list_biogeographic_realms;
DROP DOMAIN alias_list, month_list, catalog_id, localized_text;
