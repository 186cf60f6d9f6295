import { useRef } from 'react';

import type { Fitting, Item, Outfit } from '../../api/generated';
import {
  buildFittingRequest,
  DAILY_LIMIT_MESSAGE,
  describeQuota,
  getRemainingCount,
} from '../../domain/fittings';
import { MAX_OUTFIT_ITEMS } from '../../domain/outfitSlots';
import { useCurrentMinute } from '../../hooks/useToday';
import { useCreateFitting, useFittingHistory } from '../../queries/fittings';
import { showErrorToast, showToast } from '../../stores/toastStore';

export const TOO_MANY_ITEMS_MESSAGE = `You can try on up to ${MAX_OUTFIT_ITEMS} pieces at once.`;

type FittingStarter = {
  /** Shows the reason and resolves to null if the fitting does not start. */
  startFitting: (items: Item[], outfit?: Outfit) => Promise<Fitting | null>;
  isStarting: boolean;
  /** True until the server says that it has no image model. */
  isAvailable: boolean;
  isLimitReached: boolean;
  /** Empty until the quota has loaded. */
  quotaText: string;
};

export function useStartFitting(): FittingStarter {
  const { data: history } = useFittingHistory();
  const createFitting = useCreateFitting();
  const now = useCurrentMinute();
  // `isPending` changes only with the next render, and a double tap would cost two tries.
  const isRequestInFlight = useRef(false);
  const isLimitReached = history !== undefined && getRemainingCount(history, now) === 0;

  async function startFitting(items: Item[], outfit?: Outfit): Promise<Fitting | null> {
    if (isLimitReached || items.length > MAX_OUTFIT_ITEMS) {
      showToast(isLimitReached ? DAILY_LIMIT_MESSAGE : TOO_MANY_ITEMS_MESSAGE);
      return null;
    }
    if (isRequestInFlight.current) {
      return null;
    }
    isRequestInFlight.current = true;
    const itemIds = items.map(({ id }) => id);
    try {
      return await createFitting.mutateAsync(buildFittingRequest(itemIds, outfit));
    } catch (error) {
      showErrorToast(error);
      return null;
    } finally {
      isRequestInFlight.current = false;
    }
  }

  return {
    startFitting,
    isStarting: createFitting.isPending,
    isAvailable: history?.is_available ?? true,
    isLimitReached,
    quotaText: history ? describeQuota(history, now) : '',
  };
}
