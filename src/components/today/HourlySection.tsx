import type { ReactElement } from 'react';

import type { HourlyForecast } from '../../api/generated';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Section } from '../common/Section';
import { HourlyStrip } from './HourlyStrip';

type Props = { hours: HourlyForecast[] };

/** Shows the hours that the compact weather card of a short screen leaves out. */
export function HourlySection({ hours }: Props): ReactElement | null {
  if (!useIsShortScreen() || hours.length === 0) {
    return null;
  }
  return (
    <Section title="The next hours">
      <HourlyStrip hours={hours} />
    </Section>
  );
}
