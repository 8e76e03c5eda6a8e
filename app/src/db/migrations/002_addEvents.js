export const addEvents = `
ALTER TABLE settings ADD COLUMN category_coefficients TEXT;
ALTER TABLE settings ADD COLUMN design_fee_pct REAL NOT NULL DEFAULT 0;

CREATE TABLE events (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  name TEXT NOT NULL, client TEXT NOT NULL, date TEXT NOT NULL, venue TEXT NOT NULL,
  notes TEXT NOT NULL, status TEXT NOT NULL, discount_kind TEXT NOT NULL,
  discount_value REAL NOT NULL, valid_until TEXT, lines TEXT NOT NULL
);
CREATE INDEX events_by_status ON events (deleted, status, date);
`;
