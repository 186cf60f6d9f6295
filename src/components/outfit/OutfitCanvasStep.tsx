import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_OUTFIT_ITEMS } from '../../domain/outfitSlots';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { NavigationHeader } from '../common/NavigationHeader';
import { CollageEditor } from './CollageEditor';
import { EmptyCanvas } from './EmptyCanvas';
import { SlotPicker } from './SlotPicker';
import type { OutfitForm } from './useOutfitForm';

type Props = { title: string; outfitForm: OutfitForm; onNext: () => void };

export function OutfitCanvasStep({ title, outfitForm, onNext }: Props): ReactElement {
  const { form, values, items, itemsError, toggleItem } = outfitForm;
  return (
    <>
      <NavigationHeader isModal title={title}>
        <Button
          label="Next"
          size="small"
          isDisabled={itemsError !== null}
          onPress={onNext}
          style={styles.next}
        />
      </NavigationHeader>
      {itemsError && items.length >= MIN_OUTFIT_ITEMS && (
        <Banner tone="error" message={itemsError} style={styles.error} />
      )}
      <CollageEditor
        items={items}
        layout={values.layout}
        background={items.length === 0 && <EmptyCanvas />}
        onChange={(layout) => form.setFieldValue('layout', layout)}
        onReset={values.layout ? () => form.setFieldValue('layout', null) : undefined}
        onRemove={toggleItem}
      />
      <SlotPicker selectedItems={items} onToggle={toggleItem} />
    </>
  );
}

const styles = StyleSheet.create({
  next: { marginRight: spacing.sm + 2, paddingHorizontal: spacing.lg },
  error: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
