import { getDraftValues, isDraftPending, type ItemDraft } from '../../domain/itemDraft';
import { formatCount } from '../../domain/text';

export function describeImport(drafts: readonly ItemDraft[], isOnline: boolean): string {
  const pendingCount = drafts.filter(isDraftPending).length;
  if (pendingCount === 0) {
    return `${formatCount(drafts.length, 'photo')} to review`;
  }
  return isOnline
    ? `Tagging photos: ${drafts.length - pendingCount} of ${drafts.length} done`
    : `${formatCount(pendingCount, 'photo')} waiting for a connection`;
}

export function getDraftName(draft: ItemDraft): string {
  return getDraftValues(draft).name.trim() || 'New item';
}

/** Returns why a draft needs the user's attention, or null if it does not. */
export function describeDraftProblem(draft: ItemDraft): string | null {
  const { errorMessage, tagging } = draft;
  if (errorMessage || !tagging) {
    return errorMessage;
  }
  if (tagging.status === 'suggested') {
    return getDraftValues(draft).category ? null : 'What kind of item is this?';
  }
  return tagging.status === 'noItem' ? 'No item detected' : 'Tag manually';
}
