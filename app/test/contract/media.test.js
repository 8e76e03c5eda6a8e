import { randomUUID } from 'node:crypto';
import { createJpegBytes } from '../fakeImageStore';
import { describeBothServers, expectErrorCode } from './describeBothServers';

describeBothServers((context) => {
  const id = randomUUID();
  const uploadPage = (page, bytes) =>
    context.apiClient.uploadMedia({ id, page, file: new Blob([bytes], { type: 'image/jpeg' }) });
  const downloadPage = async (page, { apiClient } = context) =>
    Buffer.from(await apiClient.downloadMedia({ id, page }));

  test('an upload returns the path derived from its id, also when repeated', async () => {
    expect(await uploadPage(1, createJpegBytes('a'))).toEqual({ path: `/media/${id}` });
    expect(await uploadPage(1, createJpegBytes('a'))).toEqual({ path: `/media/${id}` });
  });

  test('each page comes back byte for byte', async () => {
    await uploadPage(1, createJpegBytes('first'));
    await uploadPage(2, createJpegBytes('second'));

    expect(await downloadPage(1)).toEqual(createJpegBytes('first'));
    expect(await downloadPage(2)).toEqual(createJpegBytes('second'));
  });

  test('a file that is not an image is refused', () =>
    expectErrorCode(uploadPage(1, Buffer.from('plain text')), 'unsupported_media_type'));

  test('a page that was not uploaded is not found', () =>
    expectErrorCode(downloadPage(1), 'not_found'));

  test('another account does not find the image', async () => {
    await uploadPage(1, createJpegBytes('a'));
    await expectErrorCode(downloadPage(1, await context.createAccount()), 'not_found');
  });
});
