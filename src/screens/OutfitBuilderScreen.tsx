import { type ReactElement, useState } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { OutfitBuilder } from '../components/outfit/OutfitBuilder';
import { filterItems } from '../domain/closetSearch';
import { MIN_OUTFIT_ITEMS } from '../domain/outfitSlots';
import type { StackScreenProps } from '../navigation/types';
import { useItems, useOutfit } from '../stores/closetHooks';
import { showToast } from '../stores/toastStore';

export function OutfitBuilderScreen({
  navigation,
  route,
}: StackScreenProps<'OutfitBuilder'>): ReactElement {
  const { outfitId, itemIds } = route.params ?? {};
  const outfit = useOutfit(outfitId);
  const items = useItems();
  // Read once, so that a sync cannot close the builder during an edit.
  const [canBuild] = useState(
    () => Boolean(outfit) || filterItems(items, {}).length >= MIN_OUTFIT_ITEMS,
  );
  const title = outfitId ? 'Edit outfit' : 'New outfit';

  function showSavedOutfit(savedOutfitId: string): void {
    navigation.popTo('SavedOutfit', { outfitId: savedOutfitId });
    showToast('Outfit saved');
  }

  return (
    <Screen>
      {canBuild ? (
        <OutfitBuilder
          title={title}
          outfit={outfit}
          initialItemIds={itemIds}
          onSaved={showSavedOutfit}
        />
      ) : (
        <>
          <NavigationHeader isModal title={title} />
          <ScreenContent>
            <EmptyState
              illustration="closet"
              title="Add some clothes first"
              message={`An outfit needs at least ${MIN_OUTFIT_ITEMS} items from your closet.`}
              action={{
                label: 'Go to Closet',
                onPress: () => navigation.popTo('Tabs', { screen: 'Closet' }),
              }}
            />
          </ScreenContent>
        </>
      )}
    </Screen>
  );
}
