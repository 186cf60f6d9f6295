import { act, renderHook, waitFor } from '@testing-library/react-native';

import { getProfile, updateProfile } from '../api/generated';
import { startSession, useProfile } from '../stores/sessionStore';
import { buildProfile } from '../testing/builders';
import { createQueryWrapper } from '../testing/queryWrapper';
import { refetchProfile, useProfileRefresh, useUpdateProfile } from './profile';
import { queryClient } from './queryClient';

jest.mock('../api/generated', () => ({ getProfile: jest.fn(), updateProfile: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/London' }] }));

const PROFILE = buildProfile({ body_photo_url: '/media/body.jpg?signature=expired' });

const requestProfile = getProfile as jest.Mock;
const requestUpdate = updateProfile as jest.Mock;

/** Leaves the next call of `request` pending. The returned function answers it with `data`. */
function deferResponse(request: jest.Mock): (data: unknown) => Promise<void> {
  let resolveResponse: (response: unknown) => void;
  request.mockImplementationOnce(
    ({ signal }) =>
      new Promise((resolve, reject) => {
        resolveResponse = resolve;
        signal?.addEventListener('abort', reject);
      }),
  );
  return (data) =>
    act(async () => {
      resolveResponse({ data });
      await jest.advanceTimersByTimeAsync(0);
    });
}

async function renderProfile() {
  const { result } = renderHook(
    () => {
      useProfileRefresh();
      return { profile: useProfile(), saveProfile: useUpdateProfile().mutate };
    },
    { wrapper: createQueryWrapper() },
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
  requestProfile.mockReset().mockResolvedValue({ data: PROFILE });
  requestUpdate.mockReset().mockResolvedValue({ data: PROFILE });
  startSession({ token: 'token', profile: PROFILE });
});

it('replaces the stored photo URL at launch', async () => {
  const body_photo_url = '/media/body.jpg?signature=renewed';
  requestProfile.mockResolvedValue({ data: { ...PROFILE, body_photo_url } });

  const result = await renderProfile();

  expect(result.current.profile.body_photo_url).toBe(body_photo_url);
});

it('sends the time zone of the device when the profile has another', async () => {
  requestProfile.mockResolvedValue({ data: { ...PROFILE, time_zone: 'Asia/Tokyo' } });

  await renderProfile();

  expect(requestUpdate.mock.lastCall[0].body).toEqual({ time_zone: 'Europe/London' });
});

it('keeps an update when a refresh that started during it answers later', async () => {
  const result = await renderProfile();
  const answerUpdate = deferResponse(requestUpdate);
  const answerRefresh = deferResponse(requestProfile);
  act(() => result.current.saveProfile({ temp_unit: 'F' }));
  await waitFor(() => expect(requestUpdate).toHaveBeenCalled());
  void refetchProfile();

  await answerUpdate({ ...PROFILE, temp_unit: 'F' });
  await answerRefresh(PROFILE);

  expect(result.current.profile.temp_unit).toBe('F');
});
