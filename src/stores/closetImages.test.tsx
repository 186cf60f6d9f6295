import { act, renderHook } from '@testing-library/react-native';

import { client } from '../api/generated/client.gen';
import { ServicesContext } from '../services/ServicesContext';
import { buildItem } from '../testing/builders';
import { buildItemFields, buildSyncResponse } from '../testing/closetBuilders';
import { createMemoryFiles } from '../testing/memoryFiles';
import { startTestEngine } from '../testing/syncEngineHarness';
import { SyncEngineContext } from './closetContext';
import { useItemImageSource } from './closetImages';

const services = { files: createMemoryFiles() };
const shirt = buildItem({ photo_path: 'a.jpg', cutout_path: 'a.webp', use_cutout: true });

let engine;

function renderSource(item, size) {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <SyncEngineContext value={engine}>{children}</SyncEngineContext>
    </ServicesContext>
  );
  return renderHook(() => useItemImageSource(item, size), { wrapper }).result;
}

beforeEach(async () => {
  client.setConfig({ baseURL: 'https://api.test' });
  engine = await startTestEngine({ items: [shirt] });
});

it("uses the cutout's signed URL until its thumbnail is downloaded", () => {
  expect(renderSource(shirt, 'thumbnail').current).toEqual({
    uri: 'https://api.test/media/a.webp?signature=signature-1&size=thumbnail',
    cacheKey: '/media/a.webp:thumbnail',
  });
});

it('uses the photo when use_cutout is off', () => {
  const source = renderSource({ ...shirt, use_cutout: false }, 'full');

  expect(source.current.cacheKey).toBe('/media/a.jpg:full');
});

it('uses the downloaded thumbnail file', async () => {
  const source = renderSource(shirt, 'thumbnail');

  await act(() => engine.updateThumbnails());

  expect(source.current).toEqual({ uri: 'file:///documents/thumbnails/user-1/a_webp.webp' });
});

it('keeps the cache key under a new signature', async () => {
  const source = renderSource(shirt, 'full');
  const data = buildSyncResponse({ media_signature: 'signature-2' });
  engine.replyToPull.mockReturnValue({ status: 200, data });

  await act(() => engine.sync());

  expect(source.current).toEqual({
    uri: 'https://api.test/media/a.webp?signature=signature-2',
    cacheKey: '/media/a.webp:full',
  });
});

it('uses the local photo of an item that was saved offline', () => {
  const fields = buildItemFields();
  engine.setOnline(false);
  engine.actions.createItem(fields, { localPhotoPath: 'imports/coat.jpg' });

  expect(renderSource(fields, 'thumbnail').current).toEqual({
    uri: 'file:///documents/imports/coat.jpg',
  });
});
