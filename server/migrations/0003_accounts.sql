-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  -- The revision of the account's most recently written record.
  revision integer NOT NULL DEFAULT 0,
  -- Replaced after a backup is restored, which makes the account's phones upload their records.
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL
);

-- Lets a phone without a valid token distinguish a deleted account from one that a restored backup lacks.
CREATE TABLE deleted_accounts (id_hash bytea PRIMARY KEY);

CREATE FUNCTION record_account_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_accounts VALUES (sha256(uuid_send(OLD.id))) ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;

CREATE TRIGGER record_account_deletion AFTER DELETE ON accounts
  FOR EACH ROW EXECUTE FUNCTION record_account_deletion();

-- Only the newest code of an address is valid.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  language text NOT NULL,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (expires_at);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  -- Null once the account is deleted. The row stays so that its phone learns of the deletion.
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, sessions, sign_in_codes, deleted_accounts, accounts;
DROP FUNCTION record_account_deletion;
