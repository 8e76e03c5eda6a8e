// A child row has a `ref_id` and a `line_index`, and repeats its parent's `deleted` flag so that the
// covering indexes need no join. stock_moves and price_history hold both child rows and, with an
// `id` instead, records of their own. There are no foreign keys: records arrive in any order.
export const createShop = `
CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE pending_records (
  type TEXT NOT NULL, id TEXT NOT NULL, updated_at INTEGER NOT NULL, rejection_reason TEXT,
  PRIMARY KEY (type, id)
) WITHOUT ROWID;

CREATE TABLE settings (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  country TEXT NOT NULL, currency TEXT NOT NULL, is_vat_registered INTEGER NOT NULL,
  vat_rate REAL NOT NULL, pricing_method TEXT NOT NULL, pricing_value REAL NOT NULL,
  labour_rate_per_hour REAL NOT NULL, charge_rate REAL NOT NULL,
  turnover_charge_rate REAL NOT NULL, gauge_period TEXT NOT NULL, account_codes TEXT
);

CREATE TABLE contact_details (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  shop_name TEXT NOT NULL, phone TEXT NOT NULL, address TEXT NOT NULL
);

CREATE TABLE entitlements (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  premium INTEGER NOT NULL, trial_ends_at INTEGER, expires_at INTEGER
);

CREATE TABLE suppliers (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  name TEXT NOT NULL, contact TEXT, email TEXT, created_at INTEGER NOT NULL
);

CREATE TABLE items (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  name TEXT NOT NULL, category TEXT NOT NULL, unit TEXT NOT NULL, units_per_pack INTEGER NOT NULL,
  loss_pct REAL NOT NULL, supplier_id TEXT, threshold REAL NOT NULL, target_level REAL NOT NULL,
  season_months TEXT NOT NULL, shape TEXT NOT NULL, color TEXT NOT NULL, catalogue_key TEXT
);

CREATE TABLE price_history (
  id TEXT, updated_at INTEGER, ref_id TEXT, line_index INTEGER, deleted INTEGER NOT NULL,
  item_id TEXT NOT NULL, pack_price REAL NOT NULL, units_per_pack INTEGER NOT NULL,
  date TEXT NOT NULL, entered_at INTEGER NOT NULL, source TEXT NOT NULL
);
CREATE UNIQUE INDEX price_history_by_id ON price_history (id) WHERE id IS NOT NULL;
CREATE INDEX price_history_by_ref ON price_history (ref_id) WHERE ref_id IS NOT NULL;
CREATE INDEX price_history_by_item
  ON price_history (item_id, deleted, date, entered_at, id, ref_id, line_index);

CREATE TABLE stock_moves (
  id TEXT, updated_at INTEGER, ref_id TEXT, line_index INTEGER, deleted INTEGER NOT NULL,
  item_id TEXT NOT NULL, delta REAL NOT NULL, reason TEXT NOT NULL, at INTEGER NOT NULL,
  counted_qty REAL, cause TEXT, note TEXT
);
CREATE UNIQUE INDEX stock_moves_by_id ON stock_moves (id) WHERE id IS NOT NULL;
CREATE INDEX stock_moves_by_ref ON stock_moves (ref_id) WHERE ref_id IS NOT NULL;
CREATE INDEX stock_moves_by_item ON stock_moves (item_id, deleted, at, delta);
CREATE INDEX stock_moves_counts
  ON stock_moves (item_id, deleted, at, id) WHERE counted_qty IS NOT NULL;
CREATE INDEX stock_moves_by_cause ON stock_moves (cause, deleted, at) WHERE cause IS NOT NULL;

CREATE TABLE compositions (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  name TEXT NOT NULL, kind TEXT NOT NULL, labour_minutes INTEGER NOT NULL,
  price_override_ht REAL, vat_rate REAL
);
CREATE TABLE composition_lines (
  ref_id TEXT NOT NULL, line_index INTEGER NOT NULL, deleted INTEGER NOT NULL,
  item_id TEXT, sub_composition_id TEXT, qty REAL NOT NULL,
  PRIMARY KEY (ref_id, line_index)
) WITHOUT ROWID;

CREATE TABLE purchases (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  supplier_id TEXT, date TEXT NOT NULL, status TEXT NOT NULL, total_ht REAL NOT NULL,
  invoice_number TEXT, tax_amount REAL, surcharges TEXT NOT NULL, scan_image_path TEXT,
  scan_page_count INTEGER NOT NULL, order_id TEXT, is_already_counted INTEGER NOT NULL
);
CREATE INDEX purchases_by_date ON purchases (deleted, date);
CREATE TABLE purchase_lines (
  ref_id TEXT NOT NULL, line_index INTEGER NOT NULL, deleted INTEGER NOT NULL,
  item_id TEXT NOT NULL, qty REAL NOT NULL, unit_price_ht REAL NOT NULL,
  units_per_pack INTEGER NOT NULL,
  PRIMARY KEY (ref_id, line_index)
) WITHOUT ROWID;

CREATE TABLE sales (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  composition_id TEXT, raw_name TEXT NOT NULL, date TEXT NOT NULL, at INTEGER NOT NULL,
  qty REAL NOT NULL, total_ttc REAL NOT NULL, vat_rate REAL NOT NULL,
  has_own_vat_rate INTEGER NOT NULL, material_cost_ht REAL, source TEXT NOT NULL,
  import_batch_id TEXT, event_id TEXT, is_excluded INTEGER NOT NULL
);
CREATE INDEX sales_by_date
  ON sales (deleted, is_excluded, date, composition_id, qty, total_ttc, vat_rate, material_cost_ht);
CREATE INDEX sales_by_import_batch
  ON sales (import_batch_id, deleted) WHERE import_batch_id IS NOT NULL;
CREATE INDEX sales_by_event ON sales (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX sales_unlinked
  ON sales (deleted, is_excluded, raw_name, total_ttc) WHERE material_cost_ht IS NULL;

CREATE TABLE fixed_costs (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  label TEXT NOT NULL, amount REAL NOT NULL, frequency TEXT NOT NULL, preset_key TEXT
);

CREATE TABLE orders (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  supplier_id TEXT, status TEXT NOT NULL, lines TEXT NOT NULL, created_at INTEGER NOT NULL,
  sent_at INTEGER, event_id TEXT
);
CREATE INDEX orders_by_status ON orders (deleted, status, created_at);

CREATE TABLE pos_name_mappings (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  name TEXT NOT NULL, kind TEXT NOT NULL, composition_id TEXT
);

CREATE TABLE invoice_aliases (
  id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL, deleted INTEGER NOT NULL,
  supplier_id TEXT NOT NULL, description TEXT NOT NULL, item_id TEXT NOT NULL, price_unit TEXT,
  units_per_pack INTEGER
);
CREATE INDEX invoice_aliases_by_supplier ON invoice_aliases (supplier_id);
`;
