import { useNavigation } from '@react-navigation/native';

import type { PhotoSource } from './usePhotoPicker';
import { useQueuePhotos } from './useQueuePhotos';

/** Returns the function that starts adding: one photo opens AddItem, several open ImportReview. */
export function useAddItems(): (source: PhotoSource) => Promise<void> {
  const navigation = useNavigation();
  const queuePhotos = useQueuePhotos();

  return async function addItems(source) {
    const [draftId, ...otherDraftIds] = await queuePhotos(source, 1);
    if (otherDraftIds.length > 0) {
      navigation.navigate('ImportReview');
    } else if (draftId) {
      navigation.navigate('AddItem', { draftId, origin: source });
    }
  };
}
