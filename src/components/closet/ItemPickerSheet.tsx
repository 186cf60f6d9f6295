import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../api/generated';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ItemPickerGrid, type ItemPickerGridProps } from './ItemPickerGrid';

type Props = ItemPickerGridProps & {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  onClosed?: () => void;
  /** Replaces the Done button of a multiple selection. */
  footer?: ReactNode;
};

/** Picks closet items. With `selectedIds` it stays open; without, one pick closes it. */
export function ItemPickerSheet({
  isVisible,
  title,
  onClose,
  onClosed,
  footer,
  onSelect,
  ...gridProps
}: Props): ReactElement {
  const isMultiple = gridProps.selectedIds !== undefined;

  function selectAndClose(item: Item): void {
    onSelect(item);
    onClose();
  }

  return (
    <Sheet isFullHeight isVisible={isVisible} title={title} onClose={onClose} onClosed={onClosed}>
      <ItemPickerGrid {...gridProps} onSelect={isMultiple ? onSelect : selectAndClose} />
      {isMultiple && (
        <View style={styles.footer}>{footer ?? <Button label="Done" onPress={onClose} />}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
