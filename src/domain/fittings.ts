import dayjs from 'dayjs';

import type { FittingCreate, FittingFailure, FittingPage, Outfit } from '../api/generated';
import { getStartOfDay, toLocalDate } from './dates';
import { formatCount } from './text';
import { haveSameItems } from './wearLogs';

export type FittingQuota = Pick<FittingPage, 'daily_limit' | 'remaining_count' | 'resets_at'>;

export const DAILY_LIMIT_MESSAGE = 'Daily limit reached';

const FAILURE_MESSAGES: Record<FittingFailure, string> = {
  timeout: 'It took longer than a minute.',
  model_unavailable: 'The try-on service isn’t answering right now.',
  generation_failed: 'The try-on service couldn’t make this picture.',
  input_removed: 'Your photo or the clothes were removed before it started.',
  interrupted: 'It was interrupted on our side.',
};

/** A failure from a newer server gets the general message. */
export function describeFittingFailure(failure: FittingFailure | null): string {
  return (failure && FAILURE_MESSAGES[failure]) ?? FAILURE_MESSAGES.generation_failed;
}

/** Accounts for a reset that has passed since `quota` was fetched. */
export function getRemainingCount(quota: FittingQuota, now: number): number {
  const hasReset = quota.resets_at !== null && Date.parse(quota.resets_at) <= now;
  return hasReset ? quota.daily_limit : quota.remaining_count;
}

export function describeQuota(quota: FittingQuota, now: number): string {
  const remainingCount = getRemainingCount(quota, now);
  if (remainingCount > 0 || quota.resets_at === null) {
    return `${formatCount(remainingCount, 'try', 'tries')} left today`;
  }
  // After a change of time zone, the reset can be at any hour.
  const resetTime = Date.parse(quota.resets_at);
  const isMidnight = resetTime === getStartOfDay(toLocalDate(resetTime));
  const time = isMidnight ? 'midnight' : dayjs(resetTime).format('HH:mm');
  return `${DAILY_LIMIT_MESSAGE}. More tries at ${time}.`;
}

/** Names `outfit` only if it still consists of `itemIds`, which are what the user sees. */
export function buildFittingRequest(
  itemIds: string[],
  outfit?: Pick<Outfit, 'id' | 'item_ids'>,
): FittingCreate {
  if (outfit && haveSameItems(outfit.item_ids, itemIds)) return { outfit_id: outfit.id };
  return itemIds.length === 1 ? { item_id: itemIds[0] } : { item_ids: itemIds };
}
