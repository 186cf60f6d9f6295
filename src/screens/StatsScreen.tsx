import type { ReactElement } from 'react';

import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { StatisticsList } from '../components/stats/StatisticsList';
import { StatisticsPlaceholder } from '../components/stats/StatisticsPlaceholder';
import { useItems } from '../stores/closetHooks';

export function StatsScreen(): ReactElement {
  const hasActiveItems = useItems().some((item) => item.status === 'active');
  return (
    <Screen>
      <NavigationHeader title="Stats" />
      {hasActiveItems ? <StatisticsList /> : <StatisticsPlaceholder />}
    </Screen>
  );
}
