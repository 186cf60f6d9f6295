import { onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../services/ServicesContext';
import { ImportQueueContext } from '../stores/importHooks';
import { useToastStore } from '../stores/toastStore';
import { useQueuePhotos } from './useQueuePhotos';

function renderQueuePhotos(photos, dialogs = {}) {
  const wrapper = ({ children }) => (
    <ServicesContext value={{ photos, dialogs }}>
      <ImportQueueContext value={{ addPhotos: (uris) => uris }}>{children}</ImportQueueContext>
    </ServicesContext>
  );
  return renderHook(useQueuePhotos, { wrapper }).result.current;
}

beforeEach(() => onlineManager.setOnline(true));

it('says offline that adding needs a connection', async () => {
  onlineManager.setOnline(false);

  await renderQueuePhotos({})('library');

  expect(useToastStore.getState().toast.message).toMatch(/^Adding items needs a connection/);
});

it('reopens the camera until the user cancels', async () => {
  const shots = ['first.jpg', 'second.jpg', null];
  const queuePhotos = renderQueuePhotos({
    requestCameraPermission: async () => true,
    takePhoto: async () => shots.shift(),
  });

  expect(await queuePhotos('camera')).toEqual(['first.jpg', 'second.jpg']);
});

it('offers the settings when the camera is denied', async () => {
  const dialogs = { requestConfirmation: async () => true, openSystemSettings: jest.fn() };
  const queuePhotos = renderQueuePhotos({ requestCameraPermission: async () => false }, dialogs);

  await queuePhotos('camera');

  expect(dialogs.openSystemSettings).toHaveBeenCalled();
});

it('lets the library picker select 100 photos', async () => {
  const pickPhotos = jest.fn(async () => []);

  await renderQueuePhotos({ pickPhotos })('library');

  expect(pickPhotos).toHaveBeenCalledWith(100);
});
