import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { databases } from './databases';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

test('removes the same file that it opened', async () => {
  await databases.open('shop.db');
  await databases.remove('shop.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('shop.db');
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('shop.db');
});
