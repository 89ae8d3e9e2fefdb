-- Up Migration

-- One row per weather source and site. A row exists from the first fetch attempt.
CREATE TABLE weather_cache (
  key text PRIMARY KEY,
  fetched_at timestamptz,
  -- json rather than jsonb: it is read whole and never queried.
  series json,
  model_score jsonb,
  attempted_at timestamptz NOT NULL,
  -- The number of attempts since the last success, including one in progress.
  attempt_count integer NOT NULL,
  -- Set while one instance fetches this site. It expires if that instance crashes.
  claimed_until timestamptz,
  CONSTRAINT weather_cache_series_check CHECK ((fetched_at IS NULL) = (series IS NULL))
);

CREATE INDEX weather_cache_attempted_at_index ON weather_cache (attempted_at);

-- Every change of a series or model score replaces this value, which invalidates
-- the response cache of each server instance.
CREATE TABLE weather_cache_version (version uuid NOT NULL);
INSERT INTO weather_cache_version VALUES (gen_random_uuid());

CREATE FUNCTION replace_weather_cache_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE weather_cache_version SET version = gen_random_uuid();
  RETURN NULL;
END
$$;

CREATE TRIGGER replace_weather_cache_version
  AFTER UPDATE OF fetched_at, series, model_score OR DELETE ON weather_cache
  FOR EACH ROW EXECUTE FUNCTION replace_weather_cache_version();

-- The calls that all instances made in the current window of each quota limit.
CREATE TABLE weather_quota_counters (
  limit_name text PRIMARY KEY,
  window_index bigint NOT NULL,
  call_count integer NOT NULL
);

-- One row, through which the instances coordinate their use of the weather source.
CREATE TABLE weather_source_state (
  -- Set by a 429 response.
  paused_until timestamptz NOT NULL DEFAULT 'epoch',
  -- The instance that runs the background refresh, and the end of its lease.
  refresher_id uuid,
  refresher_lease_until timestamptz NOT NULL DEFAULT 'epoch'
);
INSERT INTO weather_source_state DEFAULT VALUES;

-- Down Migration

DROP TABLE weather_source_state, weather_quota_counters, weather_cache_version, weather_cache;
DROP FUNCTION replace_weather_cache_version;
