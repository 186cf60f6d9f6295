import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../styles/metrics';
import { Chip, type ChipProps } from './Chip';

export type ChipOption<Value> = Pick<ChipProps, 'label' | 'count' | 'icon' | 'swatch'> & {
  value: Value;
};

type Props<Value> = {
  accessibilityLabel: string;
  options: readonly ChipOption<Value>[];
  /** One value gives radio buttons; an array gives checkboxes. */
  selected: Value | readonly Value[] | null;
  onPress: (value: Value) => void;
  variant?: ChipProps['variant'];
  /** `scroll` is one edge-to-edge row with its own gutters; `wrap` fills its container. */
  layout?: 'scroll' | 'wrap';
};

export function ChipGroup<Value extends string | number | null>({
  accessibilityLabel,
  options,
  selected,
  onPress,
  variant,
  layout = 'scroll',
}: Props<Value>): ReactElement {
  const { haptics } = useServices();
  const isMultiple = Array.isArray(selected);

  const chips = options.map(({ value, ...option }) => (
    <Chip
      key={String(value)}
      {...option}
      variant={variant}
      role={isMultiple ? 'checkbox' : 'radio'}
      isSelected={isMultiple ? selected.includes(value) : selected === value}
      onPress={() => {
        haptics.playSelection();
        onPress(value);
      }}
    />
  ));

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} accessibilityLabel={accessibilityLabel}>
      {layout === 'wrap' ? (
        <View style={styles.wrappingRow}>{chips}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollingRow}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
