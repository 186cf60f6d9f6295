import {
  createImportDevice,
  createPendingPromise,
  flushPromises,
  rejectAsNetworkError,
  stubPhotoApi,
} from '../testing/importHarness';
import { deleteStoredDrafts } from './importStorage';

let api;
let device;
let queue;

const getDrafts = () => queue.store.getState().drafts;
const getStages = () => getDrafts().map((draft) => draft.stage);

async function addPhotos(count) {
  const ids = queue.addPhotos(Array(count).fill('file:///picked.jpg'));
  await flushPromises();
  return ids;
}

async function restartQueue(userId = 'user-1') {
  await queue.stop();
  queue = await device.startQueue(userId);
  await flushPromises();
}

beforeEach(async () => {
  api = stubPhotoApi();
  device = createImportDevice();
  queue = await device.startQueue();
});

describe('processing', () => {
  it('compresses one photo at a time', async () => {
    device.photos.compressPhoto.mockImplementation(createPendingPromise);

    await addPhotos(5);

    expect(device.photos.compressPhoto).toHaveBeenCalledTimes(1);
  });

  it('uploads three photos at a time', async () => {
    api.upload.mockImplementation(createPendingPromise);

    await addPhotos(4);

    expect(getStages()).toEqual(['uploading', 'uploading', 'uploading', 'queued']);
  });

  it('uploads a new photo before the rest of an earlier import', async () => {
    queue.setOnline(false);
    await addPhotos(3);
    const [id] = await addPhotos(1);

    queue.setOnline(true);

    expect(getDrafts().find((draft) => draft.id === id).stage).toBe('uploading');
  });

  it('continues after a photo that cannot be opened', async () => {
    device.photos.compressPhoto.mockRejectedValueOnce(new Error('Not an image'));

    await addPhotos(2);

    expect(getStages()).toEqual(['failed', 'complete']);
  });

  it('adds nothing to the closet before the review', async () => {
    await addPhotos(1);

    expect(device.closet.createItem).not.toHaveBeenCalled();
  });
});

describe('a lost connection', () => {
  it('returns a running upload to the queue', async () => {
    api.upload.mockImplementationOnce(createPendingPromise);
    await addPhotos(1);

    queue.setOnline(false);

    expect(getStages()).toEqual(['queued']);
  });

  it('retries a failed upload on reconnection', async () => {
    api.upload.mockImplementationOnce(rejectAsNetworkError);
    await addPhotos(1);

    queue.setOnline(false);
    queue.setOnline(true);
    await flushPromises();

    expect(getStages()).toEqual(['complete']);
  });

  it('leaves a draft that the user has tagged manually as it is', async () => {
    api.tag.mockImplementationOnce(rejectAsNetworkError);
    const [id] = await addPhotos(1);
    queue.editDraft(id, { category: 'bag', colors: ['brown'] });

    queue.setOnline(false);
    queue.setOnline(true);
    await flushPromises();

    expect(getDrafts()[0].tagging).toEqual({ status: 'failed' });
  });
});

describe('a restart', () => {
  it('resumes an interrupted upload', async () => {
    api.upload.mockImplementationOnce(createPendingPromise);
    await addPhotos(1);

    await restartQueue();

    expect(getStages()).toEqual(['complete']);
  });

  it('keeps the edits', async () => {
    const [id] = await addPhotos(1);
    queue.editDraft(id, { name: 'Office shirt' });

    await restartQueue();

    expect(getDrafts()[0].edits).toEqual({ name: 'Office shirt' });
  });

  it('drops a draft whose item was stored before the app was killed', async () => {
    device.closet.persistEdits.mockImplementation(createPendingPromise);
    void queue.saveDrafts(await addPhotos(1));

    await restartQueue();

    expect(getDrafts()).toEqual([]);
  });

  it('shows another user none of the drafts', async () => {
    await addPhotos(1);

    await restartQueue('user-2');

    expect(getDrafts()).toEqual([]);
  });

  it('finds no drafts or photos after a sign-out', async () => {
    await addPhotos(1);
    await queue.stop();
    await deleteStoredDrafts(device.storage, 'user-1', device.files);

    await restartQueue();

    expect([...getDrafts(), ...device.fileContents.keys()]).toEqual([]);
  });
});

describe('saving', () => {
  it('hands the draft ID and the photo file to the closet', async () => {
    const [id] = await addPhotos(1);

    await queue.saveDrafts([id]);

    const localPhotoPath = `imports/user-1/${id}.jpg`;
    expect(device.closet.createItem.mock.calls[0][1]).toEqual({ id, localPhotoPath });
    expect(device.fileContents.has(localPhotoPath)).toBe(true);
  });

  it('keeps a draft without a category in review', async () => {
    api.tag.mockResolvedValueOnce({ error: 'No item detected' });
    const [untaggedId, taggedId] = await addPhotos(2);

    await queue.saveDrafts([untaggedId, taggedId]);

    expect(getDrafts()).toMatchObject([{ id: untaggedId }]);
  });

  it('keeps the draft when the item cannot be stored', async () => {
    device.closet.persistEdits.mockRejectedValue(new Error('Disk full'));

    await expect(queue.saveDrafts(await addPhotos(1))).rejects.toThrow('Disk full');

    expect(getDrafts()).toHaveLength(1);
  });
});

describe('removing', () => {
  it('deletes the photo file', async () => {
    queue.removeDrafts(await addPhotos(1));
    await flushPromises();

    expect(device.fileContents.size).toBe(0);
  });

  it('leaves no file when the photo was still being compressed', async () => {
    queue.removeDrafts(queue.addPhotos(['file:///picked.jpg']));
    await flushPromises();

    expect(device.fileContents.size).toBe(0);
  });

  it('cancels the upload', async () => {
    api.upload.mockImplementation(createPendingPromise);

    queue.removeDrafts(await addPhotos(1));

    expect(api.upload.mock.calls[0][0].signal.aborted).toBe(true);
  });
});
