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

DROP TABLE rate_limits, sessions, sign_in_codes, accounts;
