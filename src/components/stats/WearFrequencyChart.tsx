import type { ReactElement } from 'react';

import { describeBucket, describeWearFrequency } from '../../domain/statisticsText';
import type { WearFrequency } from '../../domain/wearFrequency';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Section } from '../common/Section';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';

type Props = { wearFrequency: WearFrequency };

export function WearFrequencyChart({ wearFrequency }: Props): ReactElement {
  const { interval, buckets } = wearFrequency;
  const axisTitle = `Items worn per ${interval}`;
  const values = buckets
    .filter((bucket) => bucket.wearCount > 0)
    .map((bucket) => `${bucket.wearCount} ${describeBucket(bucket, interval)}`);

  if (values.length === 0) {
    return (
      <Section title="Wear frequency">
        <Banner
          icon="chart-bar"
          message="Nothing logged in this period. Tap “Wear this” on an outfit."
        />
      </Section>
    );
  }
  return (
    <Section title="Wear frequency" description={describeWearFrequency(wearFrequency)}>
      <ChartCard accessibilityLabel={`${axisTitle}: ${values.join(', ')}`}>
        <AppText variant="caption" color="secondaryText">
          {axisTitle}
        </AppText>
        <ColumnChart
          columns={buckets.map(({ label, wearCount }) => ({ label, value: wearCount }))}
        />
      </ChartCard>
    </Section>
  );
}
