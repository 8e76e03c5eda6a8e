import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('writes a temporary file under the given name', async () => {
  const uri = await files.writeTemporaryFile({ name: 'journal.csv', content: 'a;b' });

  expect(uri).toMatch(/\/journal\.csv$/);
  expect(await new File(uri).text()).toBe('a;b');
});

test('writes a temporary file in parts, in place of an earlier one', async () => {
  await files.writeTemporaryFile({ name: 'data.zip', content: Uint8Array.of(9) });
  const writer = files.createTemporaryFileWriter('data.zip');

  await writer.append(Uint8Array.of(1, 2));
  await writer.append(Uint8Array.of(3));

  expect([...(await files.readBytes(writer.finish()))]).toEqual([1, 2, 3]);
});

test('removes the temporary files', async () => {
  const uri = await files.writeTemporaryFile({ name: 'journal.csv', content: 'a;b' });

  await files.removeTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});

test('returns the name, size and bytes of the picked document', async () => {
  const uri = await files.writeTemporaryFile({ name: 'copy.csv', content: Uint8Array.of(1, 2) });
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'till.csv', uri }] });

  const document = await files.pickDocument();

  expect(document).toMatchObject({ name: 'till.csv', size: 2 });
  expect([...(await document.readBytes())]).toEqual([1, 2]);
});

test('returns null when picking is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument()).toBeNull();
});
