-- +goose Up
-- account_id has no foreign key, whose check would run once for each pushed row. A push locks the
-- account's row instead, and deleting an account deletes its records in the same transaction.
CREATE TABLE records (
    account_id uuid NOT NULL,
    id         uuid NOT NULL,
    updated_at bigint NOT NULL,
    version    bigint NOT NULL,
    type       text COLLATE "C" NOT NULL,
    -- The validated JSON of the whole record, which a pull returns without decoding it.
    document   text NOT NULL,
    PRIMARY KEY (account_id, id, type)
);

-- Every version is positive. The predicate keeps the planner from choosing this index for a lookup
-- by primary key, as it does for an account that its statistics have not seen yet.
CREATE INDEX records_account_id_version ON records (account_id, version) WHERE version > 0;

-- One row. The restore procedure replaces its id.
CREATE TABLE generation (id uuid NOT NULL);
CREATE UNIQUE INDEX generation_single_row ON generation ((true));
INSERT INTO generation VALUES (gen_random_uuid());
