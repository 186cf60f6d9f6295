import type { ErrorCode } from '../../api/generated';
import { formatDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import type { SyncStatus } from '../../stores/closetHooks';
import type { Operation } from '../../sync/operations';
import type { Rejection } from '../../sync/outbox';
import type { IconName } from '../common/Icon';

export type SyncSummary = {
  icon: IconName;
  title: string;
  message: string;
  needsAttention: boolean;
};

const REJECTION_REASONS: Partial<Record<ErrorCode, string>> = {
  item_limit_reached: 'Your closet is full. Delete some items, then retry.',
  outfit_limit_reached: 'You have no room for more outfits. Delete some, then retry.',
  media_not_found: 'We couldn’t find its photo. Discard this and add the photo again.',
  not_found: 'It needs something that is no longer in your closet.',
  validation_failed: 'Some of its details weren’t accepted.',
};

export function summarizeSyncStatus(status: Omit<SyncStatus, 'refresh'>): SyncSummary {
  const { unsentCount, rejectedEntries, isOnline, hasSyncFailed, hasStorageFailed } = status;
  const unsentTitle = `${formatCount(unsentCount, 'change')} waiting to sync`;

  if (rejectedEntries.length > 0) {
    return {
      icon: 'cloud-alert',
      title: `${formatCount(rejectedEntries.length, 'change')} couldn’t sync`,
      message: 'Anything listed here stays on this phone until you retry or discard it.',
      needsAttention: true,
    };
  }
  if (hasStorageFailed) {
    return {
      icon: 'cellphone-remove',
      title: 'We couldn’t save to this phone',
      message: 'Free up some space, and keep Wearcast open until your changes have synced.',
      needsAttention: true,
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      title: unsentCount > 0 ? `Offline, ${unsentTitle}` : 'You’re offline',
      message:
        'Your closet works as usual. Changes are kept here and sync when you’re back online.',
      needsAttention: false,
    };
  }
  if (hasSyncFailed) {
    return {
      icon: 'cloud-off-outline',
      title: unsentCount > 0 ? unsentTitle : 'We can’t reach Wearcast',
      message: 'Changes are kept on this phone, and we’ll keep trying.',
      needsAttention: false,
    };
  }
  if (unsentCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      title: unsentTitle,
      message: 'Changes are kept on this phone until they have been sent.',
      needsAttention: false,
    };
  }
  return {
    icon: 'cloud-check-outline',
    title: 'Everything is synced',
    message: 'Your closet is up to date.',
    needsAttention: false,
  };
}

/** `recordName` is the name of the item or outfit that `operation` writes, if it has one. */
export function describeOperation(operation: Operation, recordName: string | undefined): string {
  const quoteName = (fallback: string) => (recordName ? `“${recordName}”` : fallback);

  switch (operation.type) {
    case 'create_item':
      return `Adding ${quoteName('an item')}`;
    case 'update_item':
      return `Editing ${quoteName('an item')}`;
    case 'delete_item':
      return `Deleting ${quoteName('an item')}`;
    case 'create_outfit':
      return `Saving ${quoteName('an outfit')}`;
    case 'update_outfit':
      return `Editing ${quoteName('an outfit')}`;
    case 'delete_outfit':
      return `Deleting ${quoteName('an outfit')}`;
    case 'create_wear_log':
      return `Logging what you wore on ${formatDate(operation.body.worn_on, 'short')}`;
    case 'delete_wear_log':
      return 'Removing a logged wear';
    case 'create_planned_outfit':
      return `Planning an outfit for ${formatDate(operation.body.planned_on, 'short')}`;
    case 'delete_planned_outfit':
      return 'Removing a planned outfit';
  }
}

export function describeRejection(rejection: Rejection | null): string {
  const reason = rejection?.code && REJECTION_REASONS[rejection.code];
  return reason ?? 'Something went wrong on our side.';
}
