-- Up Migration

-- One row. Revisions mean something only within an epoch.
CREATE TABLE server_epoch (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO server_epoch DEFAULT VALUES;

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username_key text NOT NULL UNIQUE,
  label text NOT NULL,
  password_hash text NOT NULL,
  recovery_hash bytea NOT NULL,
  revision bigint NOT NULL DEFAULT 0,
  stored_bytes bigint NOT NULL DEFAULT 0
);

-- One per connected device.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_ins (account_id);
CREATE INDEX ON sign_ins (expires_at);

CREATE TABLE token_pairs (
  access_hash bytea PRIMARY KEY,
  refresh_hash bytea NOT NULL UNIQUE,
  -- The refresh token that was traded for this pair.
  parent_hash bytea,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  access_expires_at timestamptz NOT NULL
);
CREATE INDEX ON token_pairs (sign_in_id);

CREATE TABLE attempts (
  key_hash bytea PRIMARY KEY,
  count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  collection text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  revision bigint NOT NULL,
  updated_at bigint NOT NULL,
  bytes integer NOT NULL,
  -- JSON as text, whose escapes carry U+0000 and lone surrogates. jsonb refuses both.
  content text NOT NULL,
  PRIMARY KEY (id, account_id, collection),
  UNIQUE (account_id, revision)
);

-- The lock on the account makes its writes commit in the order of their
-- revisions, so a reader never passes one that is yet to appear. As a function,
-- it holds that lock for no network round trip.
CREATE FUNCTION write_record(
  owner uuid,
  record_collection text,
  record_id text,
  -- Null lets the later updated_at win.
  expected_revision bigint,
  new_updated_at bigint,
  new_content text,
  max_bytes bigint,
  OUT outcome text,
  OUT revision bigint,
  OUT content text
) LANGUAGE plpgsql AS $$
#variable_conflict use_column
DECLARE
  -- A row and its index entries weigh about 200 bytes.
  new_bytes integer := octet_length(new_content) + 200;
  account record;
  stored record;
  growth integer;
BEGIN
  SELECT revision, stored_bytes INTO account
  FROM accounts WHERE id = owner FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    outcome := 'noAccount';
    RETURN;
  END IF;

  SELECT revision, updated_at, bytes INTO stored FROM records
  WHERE (id, account_id, collection) = (record_id, owner, record_collection);

  IF coalesce(
    expected_revision <> coalesce(stored.revision, 0),
    stored.updated_at >= new_updated_at
  ) THEN
    outcome := 'kept';
    SELECT revision, content INTO revision, content FROM records
    WHERE (id, account_id, collection) = (record_id, owner, record_collection);
    RETURN;
  END IF;

  growth := new_bytes - coalesce(stored.bytes, 0);
  IF growth > 0 AND account.stored_bytes + growth > max_bytes THEN
    outcome := 'full';
    RETURN;
  END IF;

  outcome := 'stored';
  revision := account.revision + 1;
  UPDATE accounts
  SET revision = write_record.revision, stored_bytes = stored_bytes + growth
  WHERE id = owner;
  INSERT INTO records (account_id, collection, id, revision, updated_at, bytes, content)
  VALUES (owner, record_collection, record_id, write_record.revision, new_updated_at, new_bytes, new_content)
  ON CONFLICT (id, account_id, collection) DO UPDATE
  SET (revision, updated_at, bytes, content) =
    (excluded.revision, excluded.updated_at, excluded.bytes, excluded.content);
END
$$;
