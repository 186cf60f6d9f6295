import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  requestMagicLink,
  signIn,
  type SignInRequest,
  signUp,
  verifyMagicLink,
} from '../api/generated';
import { MINUTE_MS } from '../domain/dates';
import { useServices } from '../services/ServicesContext';
import type { SecureStorageService } from '../services/types';
import { startSession } from '../stores/sessionStore';

// Stored on the device, because the system may end the app while the user reads the mail.
const MAIL_REQUEST_KEY = 'auth.mailRequest';
const MAIL_LIFETIME_MS = 15 * MINUTE_MS;

/** Why this device asked for a mailed link and code. */
type MailRequest =
  | { intent: 'signIn' | 'resetPassword'; email: string }
  | { intent: 'signUp'; email: string; password: string };

type SentMailRequest = MailRequest & { sentAt: number };

type Verification = { token: string } | { email: string; code: string };

async function readMailRequest(
  secureStorage: SecureStorageService,
): Promise<SentMailRequest | null> {
  return JSON.parse((await secureStorage.getItem(MAIL_REQUEST_KEY)) ?? 'null');
}

async function sendMail(secureStorage: SecureStorageService, request: MailRequest): Promise<void> {
  if (request.intent === 'signUp') {
    await signUp({ body: { email: request.email, password: request.password } });
  } else {
    await requestMagicLink({ body: { email: request.email } });
  }
  await secureStorage.setItem(MAIL_REQUEST_KEY, JSON.stringify({ ...request, sentAt: Date.now() }));
}

export function useSignIn(): UseMutationResult<void, Error, SignInRequest> {
  const { secureStorage } = useServices();
  return useMutation({
    async mutationFn(body) {
      const { data } = await signIn({ body });
      await secureStorage.deleteItem(MAIL_REQUEST_KEY);
      startSession(data);
    },
  });
}

export function useSendMail(): UseMutationResult<void, Error, MailRequest> {
  const { secureStorage } = useServices();
  return useMutation({ mutationFn: (request) => sendMail(secureStorage, request) });
}

export function useResendMail(email: string): UseMutationResult<void, Error, void> {
  const { secureStorage } = useServices();
  return useMutation({
    mutationFn: async () =>
      sendMail(
        secureStorage,
        (await readMailRequest(secureStorage)) ?? { intent: 'signIn', email },
      ),
  });
}

export function useVerifyMail(): UseMutationResult<void, Error, Verification> {
  const { secureStorage } = useServices();
  return useMutation({
    async mutationFn(verification) {
      const sentRequest = await readMailRequest(secureStorage);
      // The mail of an older request has expired, so `verification` answers another request.
      const isCurrent = sentRequest && Date.now() - sentRequest.sentAt <= MAIL_LIFETIME_MS;
      const request = isCurrent ? sentRequest : null;
      // An explicit password, or null, stops a stranger's sign-up mail from planting theirs.
      const password = request?.intent === 'signUp' ? request.password : null;
      const { data } = await verifyMagicLink({ body: { ...verification, password } });
      await secureStorage.deleteItem(MAIL_REQUEST_KEY);
      startSession(data, { isResettingPassword: request?.intent === 'resetPassword' });
    },
  });
}
