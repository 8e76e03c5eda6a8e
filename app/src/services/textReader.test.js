const IMAGE_URI = 'file:///cache/invoice.jpg';
const cornerPoints = [
  { x: 0, y: 0 },
  { x: 90, y: 0 },
  { x: 90, y: 20 },
  { x: 0, y: 20 },
];

// The package reads NativeModules once, when it is imported.
function loadTextReader(nativeModule) {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    NativeModules: { TextRecognition: nativeModule },
    Platform: { select: (options) => options.default },
  }));
  return require('./textReader').textReader;
}

afterEach(() => jest.dontMock('react-native'));

test('returns the lines of every block with their corner points', async () => {
  const recognize = jest.fn().mockResolvedValue({
    blocks: [
      { lines: [{ text: 'Rose', cornerPoints, elements: [] }] },
      { lines: [{ text: '12,50', cornerPoints, elements: [] }] },
    ],
  });

  const fragments = await loadTextReader({ recognize }).readText(IMAGE_URI);

  expect(recognize).toHaveBeenCalledWith(IMAGE_URI, 'Latin');
  expect(fragments).toEqual([
    { text: 'Rose', cornerPoints },
    { text: '12,50', cornerPoints },
  ]);
});

test('omits a line without corner points', async () => {
  const recognize = async () => ({ blocks: [{ lines: [{ text: 'Rose' }] }] });

  expect(await loadTextReader({ recognize }).readText(IMAGE_URI)).toEqual([]);
});

test('loads without the native module and fails only on readText', async () => {
  const textReader = loadTextReader(undefined);

  await expect(textReader.readText(IMAGE_URI)).rejects.toMatchObject({
    code: 'text_recognition_unavailable',
  });
});

test('reports a native failure by code', async () => {
  const recognize = jest.fn().mockRejectedValue(new Error('Text recognition failed'));

  await expect(loadTextReader({ recognize }).readText(IMAGE_URI)).rejects.toMatchObject({
    code: 'text_recognition_failed',
  });
});
