import { openNodeDatabase } from '../../../test/nodeDatabase';
import { migrate, MIGRATIONS } from './migrate';

test('settings saved before events existed open with no design fee', async () => {
  const connection = openNodeDatabase();
  await migrate(connection, MIGRATIONS.slice(0, 1));
  await connection.execAsync(
    `INSERT INTO settings
     VALUES ('id', 1, 0, 'FR', 'EUR', 1, 10, 'coefficient', 3, 18, 31, 0, 'month', NULL)`,
  );
  await migrate(connection);
  expect(await connection.getFirstAsync('SELECT * FROM settings')).toMatchObject({
    pricing_value: 3,
    category_coefficients: null,
    design_fee_pct: 0,
  });
});

test('a failed migration is rolled back whole', async () => {
  const connection = openNodeDatabase();
  await expect(migrate(connection, ['CREATE TABLE a (b); INVALID;'])).rejects.toThrow();
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a database from a later release is refused', async () => {
  const connection = openNodeDatabase();
  await migrate(connection, [...MIGRATIONS, '']);
  await expect(migrate(connection)).rejects.toMatchObject({ code: 'update_required' });
});
