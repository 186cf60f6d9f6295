import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

type Props = { selectedCount: number; onSelectAll: () => void; onCancel: () => void };

export function SelectionHeader({ selectedCount, onSelectAll, onCancel }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        aria-live="polite"
        variant="sheetTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {selectedCount} selected
      </AppText>
      <Button
        label="All"
        accessibilityLabel="Select all"
        variant="text"
        size="small"
        onPress={onSelectAll}
      />
      <Button label="Cancel" variant="text" size="small" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
