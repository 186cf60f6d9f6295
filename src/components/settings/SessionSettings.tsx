import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { useDeleteAccount, useSignOut } from '../../queries/account';
import { useServices } from '../../services/ServicesContext';
import { useSyncStatus } from '../../stores/closetHooks';
import { useImportDrafts } from '../../stores/importHooks';
import { useProfile } from '../../stores/sessionStore';
import { showErrorToast } from '../../stores/toastStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function SessionSettings(): ReactElement {
  const { dialogs } = useServices();
  const { email } = useProfile();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const { unsentCount } = useSyncStatus();
  const unsavedCount = unsentCount + useImportDrafts().length;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Sign out?',
      message:
        unsavedCount > 0
          ? `You will lose ${formatCount(unsavedCount, 'change')} not yet saved to your account.`
          : 'Your closet will be back when you sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: unsavedCount > 0,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete your account?',
      message:
        'Your closet, outfits, history, photos and posts will be deleted. This can’t be undone.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount.mutate(undefined, { onError: showErrorToast });
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon="logout"
        label="Sign out"
        description={signOut.isPending ? 'Signing out…' : email}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="trash-can-outline"
        label="Delete account"
        description={deleteAccount.isPending ? 'Deleting…' : undefined}
        isDestructive
        onPress={confirmDeletion}
      />
    </ListGroup>
  );
}
