import { openNodeDatabase } from '../nodeDatabase';

/** In-memory databases that, like files, outlive their connection until they are removed. */
export function createFakeDatabases() {
  const databasesByName = new Map();
  const openNames = new Set();

  return {
    async open(name) {
      if (!databasesByName.has(name)) databasesByName.set(name, openNodeDatabase());
      openNames.add(name);
      return { ...databasesByName.get(name), closeAsync: async () => openNames.delete(name) };
    },
    async remove(name) {
      if (openNames.has(name)) throw new Error(`Database "${name}" is still open.`);
      await databasesByName.get(name).closeAsync();
      databasesByName.delete(name);
    },
    listNames: () => [...databasesByName.keys()],
  };
}
