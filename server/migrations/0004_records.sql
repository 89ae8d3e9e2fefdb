-- Up Migration

-- Every personal record. The schemas in models/src/records define the content of each type.
CREATE TABLE records (
  owner_id uuid REFERENCES accounts ON DELETE CASCADE,
  type text COLLATE "C",
  id text COLLATE "C",
  revision integer NOT NULL,
  -- Null in the tombstone of a deleted record.
  content jsonb,
  PRIMARY KEY (owner_id, type, id)
);
CREATE UNIQUE INDEX records_revision_index ON records (owner_id, revision);
CREATE INDEX records_count_index ON records (owner_id, type) WHERE content IS NOT NULL;
CREATE INDEX records_log_media_index ON records (owner_id, (content ->> 'logId')) WHERE type = 'mediaItem';

-- Kept as long as the account, because a phone can repeat a request after any time offline.
CREATE TABLE idempotency_keys (
  owner_id uuid REFERENCES accounts ON DELETE CASCADE,
  key text COLLATE "C",
  PRIMARY KEY (owner_id, key)
);

-- Deleted media items whose files can still be in the media store. A trigger fills the
-- table in the deleting transaction, so that a crash cannot orphan a file.
CREATE TABLE pending_file_deletions (
  owner_id uuid,
  media_id text,
  -- When the media cleaner last tried to delete the files.
  attempted_at timestamptz NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (owner_id, media_id)
);
CREATE INDEX ON pending_file_deletions (attempted_at);

CREATE FUNCTION queue_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR NEW.content IS NULL THEN
    INSERT INTO pending_file_deletions VALUES (OLD.owner_id, OLD.id) ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER queue_file_deletion AFTER UPDATE OR DELETE ON records FOR EACH ROW
  WHEN (OLD.type = 'mediaItem' AND OLD.content IS NOT NULL) EXECUTE FUNCTION queue_file_deletion();

-- The public copy of each review record, written in the same transaction.
CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  spot_id catalog_id NOT NULL REFERENCES spots ON DELETE CASCADE,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (author_id, spot_id)
);
CREATE INDEX ON reviews (spot_id, created_at, id);

CREATE TABLE review_reports (
  review_id uuid REFERENCES reviews ON DELETE CASCADE,
  reporter_id uuid REFERENCES accounts ON DELETE CASCADE,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (review_id, reporter_id)
);
CREATE INDEX ON review_reports (reporter_id);

-- Element n counts the visible reviews with n stars. A trigger maintains it, so that
-- it also follows the maintainer's SQL.
CREATE TABLE spot_ratings (
  spot_id catalog_id PRIMARY KEY REFERENCES spots ON DELETE CASCADE,
  star_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0}'
);

CREATE FUNCTION update_star_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' AND NOT OLD.is_hidden THEN
    UPDATE spot_ratings SET star_counts[OLD.stars] = star_counts[OLD.stars] - 1 WHERE spot_id = OLD.spot_id;
  END IF;
  IF TG_OP <> 'DELETE' AND NOT NEW.is_hidden THEN
    INSERT INTO spot_ratings (spot_id) VALUES (NEW.spot_id) ON CONFLICT DO NOTHING;
    UPDATE spot_ratings SET star_counts[NEW.stars] = star_counts[NEW.stars] + 1 WHERE spot_id = NEW.spot_id;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER update_star_counts AFTER INSERT OR UPDATE OF spot_id, stars, is_hidden OR DELETE ON reviews
  FOR EACH ROW EXECUTE FUNCTION update_star_counts();

-- Down Migration

DROP TABLE spot_ratings, review_reports, reviews, pending_file_deletions, idempotency_keys, records;
DROP FUNCTION update_star_counts, queue_file_deletion;
