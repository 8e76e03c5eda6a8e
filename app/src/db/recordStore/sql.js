import { splitIntoChunks } from '../../domain/collections';

/** The right side of `IN`, for one parameter that holds a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

// Keeps the widest table under SQLite's limit of 32,766 parameters a statement.
const ROWS_PER_STATEMENT = 500;

async function writeRows(db, command, columns, rows) {
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const values = Array(chunk.length).fill(placeholders).join();
    await db.run(`${command} (${columns}) VALUES ${values}`, chunk.flat());
  }
}

/** Inserts `rows`, each an array of the values of `columns`, replacing those with the same key. */
export function replaceRows(db, tableName, columns, rows) {
  return writeRows(db, `INSERT OR REPLACE INTO ${tableName}`, columns, rows);
}

/**
 * Inserts `rows` whose keys are unused. With OR FAIL, SQLite keeps no statement journal, which would
 * copy every index page that a statement touches. On an error, the transaction is rolled back.
 */
export function insertRows(db, tableName, columns, rows) {
  return writeRows(db, `INSERT OR FAIL INTO ${tableName}`, columns, rows);
}
