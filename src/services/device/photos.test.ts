import { ImageManipulator } from 'expo-image-manipulator';

import { photos } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

async function compressPhoto(uri, width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///compressed' }));
  const resize = jest.fn();
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    release() {},
  });
  await photos.compressPhoto(uri);
  return { size: resize.mock.lastCall?.[0], saveOptions: saveAsync.mock.lastCall[0] };
}

it('reduces a 108-megapixel photo to a long edge of 1600 px', async () => {
  expect((await compressPhoto('file:///a.jpg', 9000, 12000)).size).toEqual({ height: 1600 });
});

it('does not enlarge a small photo', async () => {
  expect((await compressPhoto('file:///a.jpg', 400, 300)).size).toBeUndefined();
});

it('converts HEIC to a JPEG of quality 0.8', async () => {
  const { saveOptions } = await compressPhoto('file:///a.heic', 400, 300);

  expect(saveOptions).toEqual({ format: 'jpeg', compress: 0.8 });
});

it('saves a PNG in a format that keeps its transparency', async () => {
  expect((await compressPhoto('file:///a.PNG', 400, 300)).saveOptions.format).toBe('webp');
});
