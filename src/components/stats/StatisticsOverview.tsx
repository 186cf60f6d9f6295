import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Statistics } from '../../domain/statistics';
import { formatCount } from '../../domain/text';
import { STATISTICS_PERIODS, type StatisticsPeriod } from '../../domain/wearFrequency';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { FigureRow } from '../common/FigureRow';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { CategoryChart } from './CategoryChart';
import { ColorChart } from './ColorChart';
import { CostPerWearItems } from './CostPerWearItems';
import { MostWornItems } from './MostWornItems';
import { WearFrequencyChart } from './WearFrequencyChart';
import { WornShareChart } from './WornShareChart';

const PERIOD_OPTIONS = STATISTICS_PERIODS.map((value) => ({ value, label: `${value} days` }));

type Props = {
  statistics: Statistics;
  period: StatisticsPeriod;
  onChangePeriod: (period: StatisticsPeriod) => void;
  onReviewUnworn: () => void;
};

/** Everything above the rows of the unworn list. */
export function StatisticsOverview({
  statistics,
  period,
  onChangePeriod,
  onReviewUnworn,
}: Props): ReactElement {
  const unwornCount = statistics.unwornItems.length;
  return (
    <View style={styles.overview}>
      <SegmentedControl
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={onChangePeriod}
      />
      <WornShareChart statistics={statistics} />
      <FigureRow
        figures={[
          { label: 'Total items', value: statistics.itemCount },
          { label: 'Wears', value: statistics.wearCount },
          { label: 'Unworn', value: unwornCount },
        ]}
      />
      {unwornCount > 0 && (
        <Banner
          tone="accent"
          icon="hanger"
          message={`${formatCount(unwornCount, 'item is', 'items are')} going unworn`}
          action={{ label: 'Review', onPress: onReviewUnworn }}
        />
      )}
      <WearFrequencyChart wearFrequency={statistics.wearFrequency} />
      {statistics.mostWorn.length > 0 && <MostWornItems rankedItems={statistics.mostWorn} />}
      <CategoryChart categories={statistics.categories} />
      <ColorChart colors={statistics.colors} />
      <CostPerWearItems statistics={statistics} />
      <Section
        title="Unworn"
        description="Not worn in 90 days, or never worn and added over 30 days ago."
      >
        {unwornCount === 0 && (
          <Banner icon="check-circle-outline" message="Nothing is going unworn." />
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
