// Jest cannot resolve the `node:sqlite` specifier under the React Native presets.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

const toPlainRow = (row) => ({ ...row });

/** The part of expo-sqlite's async API that the app uses, over node:sqlite. */
export function openNodeDatabase(path = ':memory:') {
  const database = new DatabaseSync(path);
  // expo-sqlite is compiled with SQLITE_TEMP_STORE=2, so statement journals stay in memory.
  database.exec('PRAGMA temp_store = MEMORY');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters = []) => database.prepare(sql).run(...parameters),
    getAllAsync: async (sql, parameters = []) =>
      Array.from(database.prepare(sql).all(...parameters), toPlainRow),
    async getFirstAsync(sql, parameters = []) {
      const row = database.prepare(sql).get(...parameters);
      return row ? toPlainRow(row) : null;
    },
    isInTransactionAsync: async () => database.isTransaction,
    closeAsync: async () => database.close(),
  };
}
