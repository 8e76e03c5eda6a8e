// Jest cannot resolve the `node:sqlite` specifier under the React Native presets.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** Reads arrays and names their values in JavaScript, as expo-sqlite does. */
function selectRows(database, sql, parameters) {
  const statement = database.prepare(sql);
  statement.setReturnArrays(true);
  const columnNames = statement.columns().map((column) => column.name);
  return Array.from(statement.all(...parameters), (values) => {
    const row = {};
    columnNames.forEach((name, index) => {
      row[name] = values[index];
    });
    return row;
  });
}

/** The part of expo-sqlite's async API that the app uses, over node:sqlite. */
export function openNodeDatabase(path = ':memory:') {
  const database = new DatabaseSync(path);
  // expo-sqlite is compiled with SQLITE_TEMP_STORE=2, so statement journals stay in memory.
  database.exec('PRAGMA temp_store = MEMORY');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters = []) => database.prepare(sql).run(...parameters),
    getAllAsync: async (sql, parameters = []) => selectRows(database, sql, parameters),
    getFirstAsync: async (sql, parameters = []) => selectRows(database, sql, parameters)[0] ?? null,
    isInTransactionAsync: async () => database.isTransaction,
    closeAsync: async () => database.close(),
  };
}
