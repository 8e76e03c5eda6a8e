import { AppError } from '../../domain/AppError';
import { runInTransaction } from '../runInTransaction';
import { createShop } from './001_createShop';
import { addEvents } from './002_addEvents';

/** Append only: `PRAGMA user_version` counts the entries that a database has applied. */
export const MIGRATIONS = [createShop, addEvents];

export async function migrate(connection, migrations = MIGRATIONS) {
  const { user_version: appliedCount } = await connection.getFirstAsync('PRAGMA user_version');
  if (appliedCount > migrations.length) {
    throw new AppError(
      'update_required',
      `database user_version ${appliedCount} exceeds the supported ${migrations.length}`,
    );
  }
  for (let index = appliedCount; index < migrations.length; index += 1) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${migrations[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}
