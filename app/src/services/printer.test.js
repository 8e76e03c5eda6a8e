import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { files } from './files';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: await files.writeTemporaryFile({ name: '5f3a.pdf', content: html }),
  }));
});

test('gives the PDF the requested file name', async () => {
  const uri = await printer.createPdf({ html: 'sheet', fileName: 'Blush.pdf' });

  expect(uri).toMatch(/\/Blush\.pdf$/);
});

test('replaces an earlier PDF of the same name', async () => {
  await printer.createPdf({ html: 'first', fileName: 'Blush.pdf' });
  const uri = await printer.createPdf({ html: 'second', fileName: 'Blush.pdf' });

  expect(await new File(uri).text()).toBe('second');
});

test.each([
  ['a4', { width: 595, height: 842 }],
  ['letter', { width: 612, height: 792 }],
])('prints on %s paper', async (paperSize, expectedPoints) => {
  await printer.createPdf({ html: 'sheet', fileName: 'Blush.pdf', paperSize });

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedPoints));
});
