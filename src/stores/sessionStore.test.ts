import { connectQueryClient, queryClient } from '../queries/queryClient';
import { buildProfile } from '../testing/builders';
import {
  endSession,
  expireSession,
  setProfile,
  startSession,
  useSessionStore,
} from './sessionStore';
import { showToast, useToastStore } from './toastStore';

const PROFILE = buildProfile();

beforeEach(() => startSession({ token: 'token', profile: PROFILE }));

it('ignores a late profile of another user', () => {
  setProfile(buildProfile());

  expect(useSessionStore.getState().session?.profile).toBe(PROFILE);
});

describe.each([endSession, expireSession])('%p', (clearSession) => {
  it('dismisses the toast', () => {
    showToast('Check your connection', { label: 'Retry', onPress: jest.fn() });

    clearSession();

    expect(useToastStore.getState().toast).toBeNull();
  });

  it('empties the query cache', () => {
    const disconnect = connectQueryClient({ subscribe: () => jest.fn() });
    queryClient.setQueryData(['fittings'], []);

    clearSession();
    disconnect();

    expect(queryClient.getQueryData(['fittings'])).toBeUndefined();
  });
});
