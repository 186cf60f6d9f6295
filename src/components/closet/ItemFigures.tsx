import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../api/generated';
import { formatRelativeDate } from '../../domain/dates';
import { formatMoney, getCostPerWear } from '../../domain/price';
import { useToday } from '../../hooks/useToday';
import { useProfile } from '../../stores/sessionStore';
import { spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';

type Props = { item: Item };

export function ItemFigures({ item }: Props): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { currency } = useProfile();
  const costPerWear = getCostPerWear(item);

  const figures = [
    { label: 'Wears', value: String(item.wear_count) },
    {
      label: 'Last worn',
      value: item.last_worn_on ? formatRelativeDate(item.last_worn_on, today) : 'Never',
    },
    {
      label: 'Cost per wear',
      value: costPerWear === null ? null : formatMoney(costPerWear, currency),
    },
  ];

  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value ?? 'not known'}`}
          style={styles.figure}
        >
          <AppText variant="section" isCentered>
            {value ?? '–'}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  figure: { flexGrow: 1, gap: 2 },
}));
