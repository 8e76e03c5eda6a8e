import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const databases = {
  open: (name) => openDatabaseAsync(name),
  /** Also removes the WAL files. The database must exist and be closed. */
  remove: (name) => deleteDatabaseAsync(name),
};
