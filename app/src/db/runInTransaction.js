/** Commits the writes of `operation` and returns its result, or rolls them back if it throws. */
export async function runInTransaction(connection, operation) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
