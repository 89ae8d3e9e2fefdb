-- Up Migration

-- When the media cleaner last tried to delete the files.
ALTER TABLE pending_file_deletions ADD COLUMN attempted_at timestamptz NOT NULL DEFAULT '-infinity';
CREATE INDEX ON pending_file_deletions (attempted_at);

-- Down Migration

ALTER TABLE pending_file_deletions DROP COLUMN attempted_at;
