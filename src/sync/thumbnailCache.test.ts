import { buildItem } from '../testing/builders';
import { startTestEngine } from '../testing/syncEngineHarness';

const shirt = buildItem({ photo_path: 'shirt.jpg' });

it('downloads the displayed image before the original photo', async () => {
  const item = buildItem({ photo_path: 'a.jpg', cutout_path: 'a.webp', use_cutout: true });
  const { updateThumbnails, download } = await startTestEngine({ items: [item] });

  await updateThumbnails();

  expect(download.mock.calls.flat()).toEqual([
    '/media/a.webp?signature=signature-1&size=thumbnail',
    '/media/a.jpg?signature=signature-1&size=thumbnail',
  ]);
});

it('downloads after a pull', async () => {
  const { sync, fileContents } = await startTestEngine({ items: [shirt] });

  await sync();
  await new Promise((resolve) => setImmediate(resolve));

  expect([...fileContents.keys()]).toEqual(['thumbnails/user-1/shirt_jpg.webp']);
});

it('downloads a thumbnail once', async () => {
  const { updateThumbnails, download } = await startTestEngine({ items: [shirt] });

  await updateThumbnails();
  await updateThumbnails();

  expect(download).toHaveBeenCalledTimes(1);
});

it('runs at most four downloads at a time', async () => {
  const items = Array.from({ length: 10 }, () => buildItem());
  const { updateThumbnails, download } = await startTestEngine({ items });
  download.mockReturnValue(new Promise(() => {}));

  void updateThumbnails();
  await new Promise((resolve) => setImmediate(resolve));

  expect(download).toHaveBeenCalledTimes(4);
});

it('retries a failed download at the next update', async () => {
  const { updateThumbnails, download, fileContents } = await startTestEngine({ items: [shirt] });
  download.mockRejectedValueOnce(new Error('Connection lost'));
  await updateThumbnails();

  await updateThumbnails();

  expect(fileContents.size).toBe(1);
});

it('deletes the thumbnail of a replaced photo', async () => {
  const { updateThumbnails, actions, fileContents } = await startTestEngine({ items: [shirt] });
  await updateThumbnails();

  actions.updateItem(shirt.id, { photo_path: 'rotated.jpg' });
  await updateThumbnails();

  expect([...fileContents.keys()]).toEqual(['thumbnails/user-1/rotated_jpg.webp']);
});

it('keeps no file whose download ends after the engine has stopped', async () => {
  const engine = await startTestEngine({ items: [shirt] });
  engine.download.mockImplementation(() => engine.stop().then(() => new Blob()));

  await engine.updateThumbnails();

  expect(engine.fileContents.size).toBe(0);
});
