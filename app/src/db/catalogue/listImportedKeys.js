/** Returns the catalogue keys of the starter items that are in the shop and not deleted. */
export async function listImportedKeys(db) {
  const rows = await db.getAll(
    'SELECT catalogue_key FROM items WHERE deleted = 0 AND catalogue_key IS NOT NULL',
  );
  return rows.map((row) => row.catalogue_key);
}
