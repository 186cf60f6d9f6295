import { sortBy } from 'es-toolkit';

import type { Item, PlannedOutfit, TemperatureUnit, WearLog } from '../api/generated';
import type { Conditions } from './conditions';
import type { LocalDate } from './dates';
import { getItemName } from './itemText';
import { getWeatherWarning, isAvailable } from './recommendation';
import { haveSameItems } from './wearLogs';

/** `pendingPlan` is the date's plan until a wear of its items confirms it. */
export type CalendarDay = { wearLogs: WearLog[]; pendingPlan?: PlannedOutfit };

/** Groups wears and plans by date, keeping the order of `wearLogs`. Empty dates have no entry. */
export function groupByDate(
  wearLogs: readonly WearLog[],
  plans: readonly PlannedOutfit[],
): ReadonlyMap<LocalDate, CalendarDay> {
  const days = new Map<LocalDate, CalendarDay>();
  for (const log of wearLogs) {
    days.set(log.worn_on, { wearLogs: [...(days.get(log.worn_on)?.wearLogs ?? []), log] });
  }
  for (const plan of plans) {
    const dayLogs = days.get(plan.planned_on)?.wearLogs ?? [];
    if (!dayLogs.some((log) => haveSameItems(log.item_ids, plan.item_ids))) {
      days.set(plan.planned_on, { wearLogs: dayLogs, pendingPlan: plan });
    }
  }
  return days;
}

/** Returns a note for the user if a planned item is unavailable or the weather does not suit. */
export function getPlanWarning(
  items: readonly Item[],
  conditions: Conditions | null,
  unit: TemperatureUnit,
): string | null {
  const item = items.find((candidate) => !isAvailable(candidate));
  if (item) {
    return `${item.status === 'archived' ? 'Archived' : 'In the wash'}: ${getItemName(item)}`;
  }
  return conditions && getWeatherWarning(items, conditions, unit);
}

/** Counts the plans from `today` until `date` as wears, so that a planned week does not repeat. */
export function applyPlannedWears(
  items: readonly Item[],
  plans: readonly PlannedOutfit[],
  today: LocalDate,
  date: LocalDate,
): Item[] {
  const earlierPlans = plans.filter(({ planned_on }) => planned_on >= today && planned_on < date);
  const plannedDates = new Map(
    sortBy(earlierPlans, ['planned_on']).flatMap((plan) =>
      plan.item_ids.map((id) => [id, plan.planned_on] as const),
    ),
  );
  return items.map((item) => {
    const plannedDate = plannedDates.get(item.id);
    return plannedDate ? { ...item, last_worn_on: plannedDate, is_prioritized: false } : item;
  });
}
