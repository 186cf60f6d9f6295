import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate, type LocalDate } from '../../domain/dates';
import type { CalendarDay } from '../../domain/plannedOutfits';
import type { WeatherReport } from '../../queries/weather';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';
import { SyncIndicator } from '../sync/SyncIndicator';

type Props = {
  date: LocalDate;
  report?: WeatherReport;
  /** Today's wear or plan while suggestions are shown in its place. */
  hiddenDay?: CalendarDay;
  onShowDay: () => void;
};

export function TodayHeader({ date, report, hiddenDay, onShowDay }: Props): ReactElement {
  const navigation = useNavigation();
  const dateLabel = `${formatDate(date, 'weekday')} ${formatDate(date, 'short')}`;
  return (
    <TabHeader
      title="Today"
      subtitle={report ? `${dateLabel} · ${report.cityName ?? 'Near you'}` : dateLabel}
    >
      <SyncIndicator />
      {hiddenDay ? (
        <Chip
          icon="arrow-u-left-top"
          label={hiddenDay.wearLogs.length > 0 ? 'Wearing' : 'Planned'}
          onPress={onShowDay}
        />
      ) : (
        <IconButton
          icon="calendar-month-outline"
          accessibilityLabel="Calendar"
          onPress={() => navigation.navigate('Calendar')}
        />
      )}
    </TabHeader>
  );
}
