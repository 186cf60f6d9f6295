import { type ReactElement, useMemo, useState } from 'react';

import { ActionSheet } from '../components/common/ActionSheet';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Grid } from '../components/common/Grid';
import { IconButton } from '../components/common/IconButton';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { DraftCard } from '../components/import/DraftCard';
import { ImportSummary } from '../components/import/ImportSummary';
import { UncertainDraftRow } from '../components/import/UncertainDraftRow';
import { useDraftCommands } from '../components/import/useDraftCommands';
import { isDraftReady, isDraftUncertain, sortDraftsForReview } from '../domain/itemDraft';
import { formatCount } from '../domain/text';
import { useQueuePhotos } from '../hooks/useQueuePhotos';
import type { StackScreenProps } from '../navigation/types';
import { useImportDrafts } from '../stores/importHooks';
import { showToast } from '../stores/toastStore';

export function ImportReviewScreen({ navigation }: StackScreenProps<'ImportReview'>): ReactElement {
  const drafts = useImportDrafts();
  const { saveDrafts, removeDrafts } = useDraftCommands();
  const queuePhotos = useQueuePhotos();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const sortedDrafts = useMemo(() => sortDraftsForReview(drafts), [drafts]);
  const readyIds = drafts.filter(isDraftReady).map((draft) => draft.id);
  const hasDrafts = drafts.length > 0;

  const openCloset = (): void => navigation.popTo('Tabs', { screen: 'Closet' });

  async function saveReadyDrafts(): Promise<void> {
    const savedCount = await saveDrafts(readyIds);
    if (savedCount > 0) {
      showToast(`Added ${formatCount(savedCount, 'item')} to your closet`);
    }
    if (savedCount === drafts.length) {
      openCloset();
    }
  }

  return (
    <Screen>
      <NavigationHeader title="Review">
        {hasDrafts && (
          <IconButton
            icon="dots-horizontal"
            accessibilityLabel="More"
            onPress={() => setIsMenuVisible(true)}
          />
        )}
      </NavigationHeader>
      <Grid
        layout="card"
        data={sortedDrafts}
        isFullWidth={isDraftUncertain}
        renderEntry={(draft) =>
          isDraftUncertain(draft) ? (
            <UncertainDraftRow draft={draft} />
          ) : (
            <DraftCard draft={draft} />
          )
        }
        emptyState={
          <EmptyState
            illustration="done"
            title="Nothing left to review"
            action={{ label: 'Open closet', onPress: openCloset }}
          />
        }
      />
      {hasDrafts && (
        <ScreenFooter>
          <ImportSummary drafts={drafts} />
          <Button label="Save all" isDisabled={readyIds.length === 0} onPress={saveReadyDrafts} />
        </ScreenFooter>
      )}
      <ActionSheet
        title="Your photos"
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            label: 'Take more',
            icon: 'camera-outline',
            onPress: () => void queuePhotos('camera'),
          },
          {
            label: 'Choose more',
            icon: 'image-multiple-outline',
            onPress: () => void queuePhotos('library'),
          },
          {
            label: 'Remove all',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => void removeDrafts(drafts.map((draft) => draft.id)),
          },
        ]}
      />
    </Screen>
  );
}
