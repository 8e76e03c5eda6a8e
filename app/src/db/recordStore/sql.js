import { splitIntoChunks } from '../../domain/collections';

/** The right side of `IN`, for one parameter that holds a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

// Keeps the widest table under SQLite's limit of 32,766 parameters a statement.
const ROWS_PER_STATEMENT = 500;

/** Inserts `rows`, each an array of the values of `columns`, replacing those with the same key. */
export async function replaceRows(db, tableName, columns, rows) {
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const values = Array(chunk.length).fill(placeholders).join();
    await db.run(`INSERT OR REPLACE INTO ${tableName} (${columns}) VALUES ${values}`, chunk.flat());
  }
}
