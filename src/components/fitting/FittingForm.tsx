import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useItemList } from '../../hooks/useItemList';
import { useOutfit } from '../../stores/closetHooks';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/metrics';
import { BodyPhotoPicker } from '../account/BodyPhotoPicker';
import { ProfilePhotoEditor } from '../account/ProfilePhotoEditor';
import { BodyPhotoGuide } from './BodyPhotoGuide';
import { FittingActions } from './FittingActions';
import { type FittingSelection, FittingSourcePicker } from './FittingSourcePicker';
import { GarmentPicker } from './GarmentPicker';

type Props = FittingSelection & { onChange: (selection: FittingSelection) => void };

/** The two inputs of a fitting, and the actions that use them. */
export function FittingForm({ itemIds, outfitId, onChange }: Props): ReactElement {
  const items = useItemList(itemIds);
  const outfit = useOutfit(outfitId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);

  return (
    <View style={styles.form}>
      <BodyPhotoGuide />
      <View style={styles.pickers}>
        <View style={styles.picker}>
          <GarmentPicker items={items} layout={outfit?.layout} onPress={openPicker} />
        </View>
        <View style={styles.picker}>
          <BodyPhotoPicker />
        </View>
      </View>
      <ProfilePhotoEditor purpose="body">
        {({ open, isSaving }) => (
          <FittingActions
            items={items}
            outfit={outfit}
            isSavingPhoto={isSaving}
            onAddPhoto={open}
            onChooseClothes={openPicker}
          />
        )}
      </ProfilePhotoEditor>
      <FittingSourcePicker
        isVisible={isPickerVisible}
        items={items}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  pickers: { flexDirection: 'row', gap: spacing.md },
  picker: { flex: 1 },
});
