-- +goose Up
CREATE TABLE accounts (
    id                uuid PRIMARY KEY,
    email             text NOT NULL UNIQUE,
    password_hash     text NOT NULL,
    language          text NOT NULL,
    is_email_verified boolean NOT NULL DEFAULT false,
    -- The last version given to one of the account's records.
    record_version    bigint NOT NULL DEFAULT 0,
    -- The highest X-Schema-Version that the account has synced with.
    schema_version    integer NOT NULL DEFAULT 1,
    created_at        timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

-- A code is derived from its nonce and the server's secret, so this table does not reveal it.
CREATE TABLE account_codes (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    purpose    text NOT NULL,
    nonce      text NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, purpose)
);

-- The key is a digest of the rule's name and its subject (an e-mail or network address).
CREATE TABLE rate_limits (
    key           text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
