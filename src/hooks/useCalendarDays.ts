import { useMemo } from 'react';

import type { LocalDate } from '../domain/dates';
import { type CalendarDay, groupByDate } from '../domain/plannedOutfits';
import { usePlannedOutfits, useWearLogs } from '../stores/closetHooks';

export function useCalendarDays(): ReadonlyMap<LocalDate, CalendarDay> {
  const wearLogs = useWearLogs();
  const plans = usePlannedOutfits();
  return useMemo(() => groupByDate(wearLogs, plans), [wearLogs, plans]);
}
