import { ImageManipulator } from 'expo-image-manipulator';
import { reduceImage } from './reduceImage';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function listResizes(width, height) {
  const image = { width, height, saveAsync: async () => ({ uri: 'reduced' }), release() {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  await reduceImage('file:///photo.heic');
  return context.resize.mock.calls.flat();
}

test('a photo is scaled by its shorter side', async () => {
  expect(await listResizes(3000, 4000)).toEqual([{ width: 1400 }]);
  expect(await listResizes(4000, 3000)).toEqual([{ height: 1400 }]);
});

test('a narrow receipt keeps its size', async () => {
  expect(await listResizes(900, 4000)).toEqual([]);
});
