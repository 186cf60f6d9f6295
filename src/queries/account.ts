import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getMediaUrl } from '../api/client';
import { changePassword, deleteAccount, type PasswordChange, signOut } from '../api/generated';
import { useServices } from '../services/ServicesContext';
import { endSession, getSessionToken, useProfile } from '../stores/sessionStore';
import { clearUserData } from '../stores/userData';

const SIGN_OUT_TIMEOUT_MS = 3_000;

export function useChangePassword(): UseMutationResult<unknown, Error, PasswordChange> {
  return useMutation({ mutationFn: (body) => changePassword({ body }) });
}

export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: () =>
      sharing.shareDownload({
        url: getMediaUrl('/profile/export'),
        headers: { Authorization: `Bearer ${getSessionToken()}` },
        fileName: 'wearcast-export.zip',
        mimeType: 'application/zip',
      }),
  });
}

/** Sends `request`, then ends the session and removes the user's data from the device. */
function useEndSession(request: () => Promise<unknown>): UseMutationResult<void, Error, void> {
  const services = useServices();
  const { id: userId } = useProfile();
  return useMutation({
    async mutationFn() {
      await request();
      endSession();
      await clearUserData(userId, services);
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  // Signing out must work offline. The token is then only deleted from the device.
  return useEndSession(() => Promise.allSettled([signOut({ timeout: SIGN_OUT_TIMEOUT_MS })]));
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useEndSession(() => deleteAccount());
}
