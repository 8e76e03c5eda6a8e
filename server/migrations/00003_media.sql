-- +goose Up
CREATE TABLE media_pages (
    account_id   uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id           uuid NOT NULL,
    page         integer NOT NULL,
    content_type text NOT NULL,
    byte_count   bigint NOT NULL,
    PRIMARY KEY (account_id, id, page)
);

-- Deleted accounts whose directory has not been removed yet.
CREATE TABLE media_deletions (account_id uuid PRIMARY KEY);
