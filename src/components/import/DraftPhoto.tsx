import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDraftPhoto, isDraftPending, type ItemDraft } from '../../domain/itemDraft';
import { useServices } from '../../services/ServicesContext';
import { useImportQueue } from '../../stores/importHooks';
import { getImportPhotoPath } from '../../stores/importStorage';
import { ItemImage } from '../closet/ItemImage';
import { RoundedPhoto } from '../closet/RoundedPhoto';
import { Icon } from '../common/Icon';

const PENDING_BLUR_RADII = { thumbnail: 4, full: 12 };

type Props = { draft: ItemDraft; size: 'thumbnail' | 'full' };

/** Fills its parent with the draft's photo: blurred while it is analysed, then its cutout. */
export function DraftPhoto({ draft, size }: Props): ReactElement {
  const { files } = useServices();
  const { userId } = useImportQueue();
  const photo = getDraftPhoto(draft);
  const isPending = isDraftPending(draft);

  // The picker's original is not shown, because decoding many of them would exhaust memory.
  if (draft.sourceUri !== null) {
    return (
      <View style={styles.placeholder}>
        <Icon name={isPending ? 'image-outline' : 'image-off-outline'} color="onGarmentTile" />
      </View>
    );
  }
  if (photo?.use_cutout && !isPending) {
    return <ItemImage item={{ ...photo, id: draft.id }} size={size} />;
  }
  return (
    <RoundedPhoto
      source={{ uri: files.getUri(getImportPhotoPath(userId, draft.id)) }}
      blurRadius={isPending ? PENDING_BLUR_RADII[size] : 0}
      recyclingKey={draft.id}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', opacity: 0.4 },
});
