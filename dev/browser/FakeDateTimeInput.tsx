import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { DateTimeInputProps } from '../../src/services/types';
import { radii, spacing } from '../../src/styles/metrics';
import { useColors } from '../../src/styles/theme';
import { fontFamilies } from '../../src/styles/typography';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function FakeDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { label, mode, value, maximumDate, onChange } = props;
  const colors = useColors();

  function handleChange(text: string): void {
    if (text) {
      onChange(dayjs(mode === 'date' ? text : `2000-01-01T${text}`).toDate());
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={dayjs(value).format(FORMATS[mode])}
      max={maximumDate && dayjs(maximumDate).format(FORMATS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        border: 0,
        borderRadius: radii.tag,
        padding: spacing.sm,
        background: colors.skeleton,
        color: colors.text,
        font: `14px ${fontFamilies.medium}`,
      }}
    />
  );
}
