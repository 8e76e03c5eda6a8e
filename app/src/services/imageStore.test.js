import { File, Paths } from 'expo-file-system';
import { imageStore } from './imageStore';
import { reduceImage } from './reduceImage';

jest.mock('./reduceImage', () => ({ reduceImage: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);
const createPageKey = (accountId) => ({ accountId, imageId: 'image', page: 1 });

test('a page that was never saved has no URI and no form part', async () => {
  expect(await imageStore.getUri(createPageKey('empty'))).toBeNull();
  expect(await imageStore.getFormPart(createPageKey('empty'))).toBeNull();
});

test('downloaded bytes are readable at the URI of the page', async () => {
  const pageKey = createPageKey('download');

  await imageStore.saveBytes(pageKey, BYTES);

  expect(await new File(await imageStore.getUri(pageKey)).bytes()).toEqual(BYTES);
});

test('a reduced copy leaves the cache and becomes a file part with a content type', async () => {
  const pageKey = createPageKey('scan');
  const reducedFile = new File(Paths.cache, 'reduced.jpg');
  await reducedFile.write(BYTES);
  reduceImage.mockResolvedValue(reducedFile.uri);

  await imageStore.saveReducedCopy(pageKey, 'file:///photo.heic');

  expect(await imageStore.getFormPart(pageKey)).toEqual({
    uri: expect.stringContaining(Paths.document.uri),
    name: 'image-1.jpg',
    type: 'image/jpeg',
  });
});

test('a removed page has no URI', async () => {
  const pageKey = createPageKey('abandoned');
  await imageStore.saveBytes(pageKey, BYTES);

  await imageStore.removePage(pageKey);

  expect(await imageStore.getUri(pageKey)).toBeNull();
});

test("removing an account's images keeps those of another account", async () => {
  const [removedKey, keptKey] = [createPageKey('removed'), createPageKey('kept')];
  await imageStore.saveBytes(removedKey, BYTES);
  await imageStore.saveBytes(keptKey, BYTES);

  await imageStore.removeAccountImages('removed');

  expect(await imageStore.getUri(removedKey)).toBeNull();
  expect(await imageStore.getUri(keptKey)).not.toBeNull();
});
