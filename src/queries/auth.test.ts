import { act, renderHook } from '@testing-library/react-native';

import { verifyMagicLink } from '../api/generated';
import { MINUTE_MS } from '../domain/dates';
import { useSessionStore } from '../stores/sessionStore';
import { buildProfile } from '../testing/builders';
import { createMemorySecureStorage } from '../testing/memorySecureStorage';
import { createQueryWrapper } from '../testing/queryWrapper';
import { useResendMail, useSendMail, useVerifyMail } from './auth';

jest.mock('../api/generated', () => ({
  signUp: jest.fn(),
  requestMagicLink: jest.fn(),
  verifyMagicLink: jest.fn(),
}));

const EMAIL = 'demo@example.com';
const SIGN_UP = { intent: 'signUp', email: EMAIL, password: 'a long password' } as const;

const requestVerification = verifyMagicLink as jest.Mock;

function renderAuth() {
  const { result } = renderHook(
    () => ({ send: useSendMail(), resend: useResendMail(EMAIL), verify: useVerifyMail() }),
    { wrapper: createQueryWrapper({ secureStorage: createMemorySecureStorage() }) },
  );
  const { send, resend, verify } = result.current;
  return {
    sendMail: (request: Parameters<typeof send.mutateAsync>[0]) =>
      act(() => send.mutateAsync(request)),
    resendMail: () => act(() => resend.mutateAsync()),
    openLink: () => act(() => verify.mutateAsync({ token: 'link-token' })),
  };
}

function advanceMinutes(minuteCount: number): void {
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
}

function getSentPassword(): string | null {
  return requestVerification.mock.lastCall[0].body.password;
}

beforeEach(() => {
  jest.useFakeTimers();
  requestVerification.mockResolvedValue({ data: { token: 'token', profile: buildProfile() } });
});

it('sends a null password for a link that this device did not request', async () => {
  await renderAuth().openLink();

  expect(getSentPassword()).toBeNull();
});

it('does not give a later link the password of an abandoned sign-up', async () => {
  const { sendMail, openLink } = renderAuth();
  await sendMail(SIGN_UP);
  advanceMinutes(16);

  await openLink();

  expect(getSentPassword()).toBeNull();
});

it('keeps the password of a sign-up whose mail is sent again', async () => {
  const { sendMail, resendMail, openLink } = renderAuth();
  await sendMail(SIGN_UP);
  advanceMinutes(16);
  await resendMail();

  await openLink();

  expect(getSentPassword()).toBe('a long password');
});

it('asks for no new password after an abandoned reset', async () => {
  const { sendMail, openLink } = renderAuth();
  await sendMail({ intent: 'resetPassword', email: EMAIL });
  advanceMinutes(16);

  await openLink();

  expect(useSessionStore.getState().isResettingPassword).toBe(false);
});
