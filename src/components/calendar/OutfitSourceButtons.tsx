import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { zWearLogCreate } from '../../api/generated/zod.gen';
import { formatCount } from '../../domain/text';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import type { Wear } from '../../hooks/useLogWear';
import { spacing } from '../../styles/metrics';
import { ItemPickerSheet } from '../closet/ItemPickerSheet';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OutfitPickerSheet } from '../outfit/OutfitPickerSheet';

type Props = {
  verb: 'Log' | 'Plan';
  /** Says what the buttons do on this day. */
  prompt: string;
  /** Called after the sheet has closed, so that it may show a dialog. */
  onSelect: (selection: Wear) => void;
};

/** Picks a saved outfit or a set of items. */
export function OutfitSourceButtons({ verb, prompt, onSelect }: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<'outfit' | 'items' | null>(null);
  const [itemIds, setItemIds] = useState<string[]>([]);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const isCountValid = zWearLogCreate.shape.item_ids.safeParse(itemIds).success;

  function submitSelection(selection: Wear): void {
    setOpenSheet(null);
    deferAction(() => {
      onSelect(selection);
      setItemIds([]);
    });
  }

  const sheetProps = { onClose: () => setOpenSheet(null), onClosed: runDeferredAction };
  return (
    <View style={styles.buttons}>
      <AppText variant="label" color="secondaryText" style={styles.prompt}>
        {prompt}
      </AppText>
      <Button
        label="Saved outfit"
        icon="tshirt-crew-outline"
        variant="secondary"
        size="small"
        onPress={() => setOpenSheet('outfit')}
        style={styles.button}
      />
      <Button
        label="From closet"
        icon="wardrobe-outline"
        variant="secondary"
        size="small"
        onPress={() => setOpenSheet('items')}
        style={styles.button}
      />
      <OutfitPickerSheet
        {...sheetProps}
        isVisible={openSheet === 'outfit'}
        title={`${verb} a saved outfit`}
        onSelect={(outfit) => submitSelection({ itemIds: outfit.item_ids, outfitId: outfit.id })}
      />
      <ItemPickerSheet
        {...sheetProps}
        isVisible={openSheet === 'items'}
        title={`${verb} from your closet`}
        selectedIds={itemIds}
        onSelect={({ id }) => setItemIds(xor(itemIds, [id]))}
        footer={
          <Button
            label={
              isCountValid || itemIds.length === 0
                ? `${verb} ${formatCount(itemIds.length, 'item')}`
                : 'Too many items for one outfit'
            }
            isDisabled={!isCountValid}
            onPress={() => submitSelection({ itemIds })}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  prompt: { width: '100%' },
  button: { flexGrow: 1 },
});
