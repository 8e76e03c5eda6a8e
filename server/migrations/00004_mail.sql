-- +goose Up
-- A row is deleted once it is delivered, refused or expired.
CREATE TABLE outbox_messages (
    id              uuid PRIMARY KEY,
    -- NULL for the notice that outlives a deleted account.
    account_id      uuid REFERENCES accounts ON DELETE CASCADE,
    recipient       text NOT NULL,
    reply_to        text NOT NULL,
    sender_name     text NOT NULL,
    subject         text NOT NULL,
    body            text NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL
);
CREATE INDEX outbox_messages_next_attempt_at ON outbox_messages (next_attempt_at);

-- The idempotency keys of order mail, which also count towards the daily limit.
CREATE TABLE order_mails (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id         uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, id)
);
