import { formatDate, type LocalDate, toLocalDate } from '../domain/dates';
import { projectWeather } from '../domain/weatherCache';
import { findDuplicateWearLog } from '../domain/wearLogs';
import { useCachedWeather } from '../queries/weather';
import { useServices } from '../services/ServicesContext';
import { useClosetActions, useItemsById, useWearLogs } from '../stores/closetHooks';
import { showToast } from '../stores/toastStore';

export type Wear = {
  itemIds: string[];
  outfitId?: string | null;
  /** Defaults to today. */
  date?: LocalDate;
};

/**
 * Returns a function that logs a wear and offers Undo. It asks before it logs the same outfit or
 * items twice on one date, and resolves to false if the user declines.
 */
export function useLogWear(): (wear: Wear) => Promise<boolean> {
  const { dialogs, haptics } = useServices();
  const actions = useClosetActions();
  const itemsById = useItemsById();
  const wearLogs = useWearLogs();
  const cachedWeather = useCachedWeather();

  function getCurrentTemperature(): number | null {
    const weather = cachedWeather && projectWeather(cachedWeather, Date.now());
    // A cache that has outlived its forecast says nothing about today.
    return weather?.daily_forecast.length ? weather.temp_c : null;
  }

  return async function logWear({ itemIds, outfitId = null, date }) {
    const today = toLocalDate(Date.now());
    const wear = { worn_on: date ?? today, item_ids: itemIds, outfit_id: outfitId };
    const isToday = wear.worn_on === today;
    const dayLabel = isToday ? 'today' : `on ${formatDate(wear.worn_on, 'short')}`;

    if (findDuplicateWearLog(wearLogs, wear)) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `You already wore this ${dayLabel}`,
        message: 'Log it again to count a second wear.',
        confirmLabel: 'Log again',
      });
      if (!isConfirmed) {
        return false;
      }
    }

    const prioritizedItemIds = itemIds.filter((id) => itemsById.get(id)?.is_prioritized);
    const logId = actions.logWear({ ...wear, temp_c: isToday ? getCurrentTemperature() : null });
    haptics.playSuccess();
    showToast(`Marked as worn ${dayLabel}`, {
      label: 'Undo',
      onPress: () => {
        actions.deleteWearLog(logId);
        // A wear ends "Wear soon", and deleting the log does not restore it.
        actions.updateItems(prioritizedItemIds, { is_prioritized: true });
      },
    });
    return true;
  };
}
