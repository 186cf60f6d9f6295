import { act, renderHook } from '@testing-library/react-native';

import { deleteAccount, signOut } from '../api/generated';
import { getSessionToken, startSession } from '../stores/sessionStore';
import { clearUserData } from '../stores/userData';
import { buildProfile } from '../testing/builders';
import { createQueryWrapper } from '../testing/queryWrapper';
import { useDeleteAccount, useSignOut } from './account';

jest.mock('../api/generated', () => ({ signOut: jest.fn(), deleteAccount: jest.fn() }));
jest.mock('../stores/userData', () => ({ clearUserData: jest.fn() }));

/** Unmounts before the request ends, as the navigator does when the session ends. */
async function runMutation(useMutationHook: typeof useSignOut) {
  const { result, unmount } = renderHook(useMutationHook, { wrapper: createQueryWrapper() });
  const mutation = result.current.mutateAsync();
  unmount();
  await act(() => Promise.allSettled([mutation]));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  startSession({ token: 'token', profile: buildProfile({ id: 'user-1' }) });
});

it('signs out and clears the device when the request fails', async () => {
  jest.mocked(signOut).mockRejectedValue(new Error('Network Error'));

  await runMutation(useSignOut);

  expect(getSessionToken()).toBeNull();
  expect(clearUserData).toHaveBeenCalledWith('user-1', expect.anything());
});

it('keeps the session and the closet when a deletion fails', async () => {
  jest.mocked(deleteAccount).mockRejectedValue(new Error('Network Error'));

  await runMutation(useDeleteAccount);

  expect(getSessionToken()).toBe('token');
  expect(clearUserData).not.toHaveBeenCalled();
});
