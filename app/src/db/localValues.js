// JSON values that belong to the account but stay on this device, such as the sync cursor.

/** Returns null for an unknown `key`. */
export async function getLocalValue(db, key) {
  const row = await db.getFirst('SELECT value FROM local_values WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export async function setLocalValue(db, key, value) {
  await db.run('INSERT OR REPLACE INTO local_values (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
