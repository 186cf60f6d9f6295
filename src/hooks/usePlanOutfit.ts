import { formatDate, type LocalDate } from '../domain/dates';
import { useServices } from '../services/ServicesContext';
import { useClosetActions, usePlannedOutfits } from '../stores/closetHooks';
import { showToast } from '../stores/toastStore';
import type { Wear } from './useLogWear';

/** Returns a function that plans an outfit for `date` and offers Undo. */
export function usePlanOutfit(): (plan: Wear & { date: LocalDate }) => void {
  const { haptics } = useServices();
  const { createPlannedOutfit, deletePlannedOutfit } = useClosetActions();
  const plans = usePlannedOutfits();

  return function planOutfit({ itemIds, outfitId, date }) {
    const previousPlan = plans.find((plan) => plan.planned_on === date);
    const planId = createPlannedOutfit({
      planned_on: date,
      item_ids: itemIds,
      outfit_id: outfitId,
    });
    haptics.playSelection();
    showToast(`Planned for ${formatDate(date, 'short')}`, {
      label: 'Undo',
      // A new plan replaces the date's previous one, so creating that again undoes it.
      onPress: () =>
        previousPlan ? createPlannedOutfit(previousPlan) : deletePlannedOutfit(planId),
    });
  };
}
