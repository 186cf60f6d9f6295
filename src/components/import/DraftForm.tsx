import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { getDraftPhoto, getDraftValues, type ItemDraft } from '../../domain/itemDraft';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useQueuePhotos } from '../../hooks/useQueuePhotos';
import type { StackParams, StackScreenProps } from '../../navigation/types';
import { useImportQueue } from '../../stores/importHooks';
import { CutoutButton } from '../closet/CutoutButton';
import { ItemFormFields } from '../closet/ItemFormFields';
import { ItemFormFooter } from '../closet/ItemFormFooter';
import { PhotoFrame } from '../closet/PhotoFrame';
import { PhotoProgress } from '../closet/PhotoProgress';
import { useItemForm } from '../closet/useItemForm';
import { Button } from '../common/Button';
import { ScreenContent } from '../common/ScreenContent';
import { DraftNotice } from './DraftNotice';
import { DraftPhoto } from './DraftPhoto';
import { useDraftCommands } from './useDraftCommands';
import { useDraftProgress } from './useDraftProgress';

/** Leaves room for the first fields under the photo. */
const PHOTO_HEIGHT_FRACTION = 0.36;

type Props = { draft: ItemDraft; origin: StackParams['AddItem']['origin'] };

/** Edits go straight to the draft. Closing keeps a draft from the review, and discards any other. */
export function DraftForm({ draft, origin }: Props): ReactElement {
  const navigation = useNavigation<StackScreenProps<'AddItem'>['navigation']>();
  const { height } = useWindowDimensions();
  const queue = useImportQueue();
  const { saveDrafts, removeDrafts } = useDraftCommands();
  const progress = useDraftProgress(draft);
  const queuePhotos = useQueuePhotos();
  const markSaved = useDiscardPrompt(origin !== 'review', () => queue.removeDrafts([draft.id]));

  const form = useItemForm({
    baseValues: useMemo(() => getDraftValues(draft), [draft]),
    onEdit: (edit) => queue.editDraft(draft.id, edit),
    onSubmit: saveItem,
  });

  async function saveItem(): Promise<void> {
    if ((await saveDrafts([draft.id])) === 0) {
      return;
    }
    markSaved();
    if (origin === 'review') {
      navigation.goBack();
    } else {
      // Reuses the detail screen that "Add more" started from, so that Back skips earlier items.
      navigation.popTo('ItemDetail', { itemId: draft.id, isNew: true });
    }
  }

  async function removeDraft(): Promise<void> {
    if (await removeDrafts([draft.id])) {
      navigation.goBack();
    }
  }

  async function takeMorePhotos(): Promise<void> {
    if ((await queuePhotos('camera')).length > 0) {
      markSaved();
      navigation.replace('ImportReview');
    }
  }

  const footer = (
    <ItemFormFooter form={form} isDisabled={draft.photo === null}>
      {origin === 'review' && <Button label="Remove" variant="destructive" onPress={removeDraft} />}
      {origin === 'camera' && (
        <Button
          label="Take more"
          icon="camera-plus-outline"
          variant="secondary"
          onPress={takeMorePhotos}
        />
      )}
    </ItemFormFooter>
  );
  const overlay = progress ? (
    <PhotoProgress {...progress} />
  ) : (
    <CutoutButton
      photo={getDraftPhoto(draft)}
      onChange={(useCutout) => queue.setPrefersCutout(draft.id, useCutout)}
    />
  );

  return (
    <ScreenContent footer={footer}>
      <PhotoFrame overlay={overlay} height={height * PHOTO_HEIGHT_FRACTION}>
        <DraftPhoto draft={draft} size="full" />
      </PhotoFrame>
      <DraftNotice draft={draft} />
      <ItemFormFields form={form} />
    </ScreenContent>
  );
}
