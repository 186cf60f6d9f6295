import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Item } from '../../api/generated';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type PhotoSource, usePhotoPicker } from '../../hooks/usePhotoPicker';
import { type PhotoChange, useChangeItemPhoto } from '../../queries/itemPhoto';
import { useClosetActions } from '../../stores/closetHooks';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../styles/metrics';
import { ActionSheet } from '../common/ActionSheet';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { CutoutButton } from './CutoutButton';
import { ItemImage } from './ItemImage';
import { PhotoFrame } from './PhotoFrame';
import { PhotoProgress } from './PhotoProgress';

type Props = { item: Item };

function describeFailure(error: unknown): string {
  return `We couldn’t change the photo. ${getErrorMessage(error)}`;
}

/** An item's large photo, with the controls that switch its cutout, rotate it and replace it. */
export function ItemPhotoEditor({ item }: Props): ReactElement {
  const navigation = useNavigation();
  const { updateItem } = useClosetActions();
  const pickPhotos = usePhotoPicker();
  const isOnline = useIsOnline();
  const { mutateAsync, isPending, error, variables } = useChangeItemPhoto(item);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function changePhoto(change: PhotoChange): void {
    mutateAsync(change).catch((changeError: unknown) => {
      // The banner is not visible once the user has left the screen.
      if (!navigation.isFocused()) {
        showToast(describeFailure(changeError));
      }
    });
  }

  function openSheet(): void {
    if (isOnline) {
      setIsSheetVisible(true);
    } else {
      showToast('Changing a photo needs a connection.');
    }
  }

  async function replacePhoto(source: PhotoSource): Promise<void> {
    const [sourceUri] = await pickPhotos(source);
    if (sourceUri) {
      changePhoto({ type: 'replace', sourceUri });
    }
  }

  const controls = (
    <>
      <IconButton
        icon="camera-outline"
        accessibilityLabel="Change photo"
        fill="background"
        onPress={openSheet}
        style={styles.changeButton}
      />
      <CutoutButton photo={item} onChange={(use_cutout) => updateItem(item.id, { use_cutout })} />
    </>
  );

  return (
    <>
      <PhotoFrame overlay={isPending ? <PhotoProgress label="Updating photo" /> : controls}>
        <ItemImage item={item} size="full" />
      </PhotoFrame>
      {error && (
        <Banner
          tone="error"
          message={describeFailure(error)}
          action={{ label: 'Retry', onPress: () => changePhoto(variables) }}
        />
      )}
      <ActionSheet
        title="Change photo"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { label: 'Rotate', icon: 'rotate-right', onPress: () => changePhoto({ type: 'rotate' }) },
          {
            label: 'Take a new photo',
            icon: 'camera-outline',
            onPress: () => void replacePhoto('camera'),
          },
          {
            label: 'Choose from Photos',
            icon: 'image-outline',
            onPress: () => void replacePhoto('library'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  changeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
