import { rejectAsNetworkError, stubPhotoApi } from '../testing/importHarness';
import { createMemoryFiles } from '../testing/memoryFiles';
import { processItemPhoto } from './vision';

const onTagged = jest.fn();
const options = { files: createMemoryFiles(), localPhotoPath: 'photo.jpg', onTagged };

let api;

beforeEach(() => {
  onTagged.mockClear();
  api = stubPhotoApi();
});

it('uses a confident cutout', async () => {
  expect(await processItemPhoto(options)).toEqual({
    photo_path: 'photo.jpg',
    cutout_path: 'cutout.webp',
    use_cutout: true,
  });
});

it('keeps a doubtful cutout but defaults to the original', async () => {
  api.createCutout.mockResolvedValue({ cutout_path: 'cutout.webp', is_confident: false });

  expect(await processItemPhoto(options)).toMatchObject({
    cutout_path: 'cutout.webp',
    use_cutout: false,
  });
});

it('returns the original when the cutout fails', async () => {
  api.createCutout.mockImplementation(rejectAsNetworkError);

  expect(await processItemPhoto(options)).toMatchObject({ cutout_path: null, use_cutout: false });
});

it('reports a tagging failure without rejecting', async () => {
  api.tag.mockImplementation(rejectAsNetworkError);

  await processItemPhoto(options);

  expect(onTagged.mock.calls).toEqual([[{ status: 'failed' }]]);
});

it('reports a photo without an item', async () => {
  api.tag.mockResolvedValue({ error: 'No item detected' });

  await processItemPhoto(options);

  expect(onTagged.mock.calls).toEqual([[{ status: 'noItem' }]]);
});

it('requests no tags for a replacement photo', async () => {
  await processItemPhoto({ ...options, onTagged: undefined });

  expect(api.tag).not.toHaveBeenCalled();
});

it('times out the upload at 30 s and tagging at 20 s', async () => {
  await processItemPhoto(options);

  expect([api.upload, api.tag].map((stub) => stub.mock.calls[0][0].timeout)).toEqual([
    30_000, 20_000,
  ]);
});
