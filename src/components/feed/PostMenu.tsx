import { type ReactElement, useState } from 'react';

import type { Post, ReportReason } from '../../api/generated';
import { useBlockAuthor } from '../../queries/blocks';
import { useDeletePost, useReportPost } from '../../queries/posts';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { REPORT_REASON_LABELS } from './postText';

const REASONS: { reason: ReportReason; icon: IconName; description: string }[] = [
  { reason: 'spam', icon: 'bullhorn-outline', description: 'Adverts, scams or repeated posts' },
  { reason: 'offensive', icon: 'alert-outline', description: 'Nudity, hate or harassment' },
  { reason: 'other', icon: 'flag-outline', description: 'It doesn’t belong here' },
];

type Props = { post: Post; onRemoved?: () => void };

function showOutcome(request: Promise<unknown>, successMessage: string): void {
  request.then(() => showToast(successMessage), showErrorToast);
}

/** Deletes one's own post; reports someone else's, or blocks its author. */
export function PostMenu({ post, onRemoved }: Props): ReactElement {
  const { dialogs } = useServices();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'report' | null>(null);
  const deletePost = useDeletePost(post.id);
  const reportPost = useReportPost(post.id);
  const blockAuthor = useBlockAuthor(post.id);

  // `onRemoved` runs only while the menu is mounted; the toast must also show after that.
  const callbacks = { onSuccess: () => onRemoved?.() };

  async function confirmDeletion(): Promise<void> {
    const options = { title: 'Delete this post?', confirmLabel: 'Delete', isDestructive: true };
    if (await dialogs.requestConfirmation(options)) {
      showOutcome(deletePost.mutateAsync(undefined, callbacks), 'Post deleted');
    }
  }

  if (post.is_own) {
    return (
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel="Delete post"
        onPress={confirmDeletion}
      />
    );
  }

  const menuActions: SheetAction[] = [
    {
      label: 'Report',
      description: 'A moderator will review it',
      icon: 'flag-outline',
      onPress: () => setVisibleSheet('report'),
    },
    {
      label: 'Hide posts from this person',
      description: 'You can undo this in Settings',
      icon: 'eye-off-outline',
      onPress: () =>
        showOutcome(blockAuthor.mutateAsync(undefined, callbacks), 'You won’t see their posts'),
    },
  ];
  const reportActions = REASONS.map(({ reason, ...action }) => ({
    ...action,
    label: REPORT_REASON_LABELS[reason],
    onPress: () =>
      showOutcome(
        reportPost.mutateAsync(reason, callbacks),
        'Thanks. You won’t see that post again.',
      ),
  }));
  const closeSheet = (): void => setVisibleSheet(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        accessibilityLabel="Report or hide"
        onPress={() => setVisibleSheet('menu')}
      />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title="This post"
        actions={menuActions}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={visibleSheet === 'report'}
        title="What’s wrong with it?"
        actions={reportActions}
        onClose={closeSheet}
      />
    </>
  );
}
