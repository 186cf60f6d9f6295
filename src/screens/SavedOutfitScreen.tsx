import { type ReactElement, useState } from 'react';

import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { SavedOutfitContent } from '../components/outfit/SavedOutfitContent';
import { MissingRecordState } from '../components/sync/MissingRecordState';
import type { StackScreenProps } from '../navigation/types';
import { useOutfit } from '../stores/closetHooks';

export function SavedOutfitScreen({
  navigation,
  route,
}: StackScreenProps<'SavedOutfit'>): ReactElement {
  const outfit = useOutfit(route.params.outfitId);
  const [isClosing, setIsClosing] = useState(false);

  function closeScreen(): void {
    setIsClosing(true);
    navigation.goBack();
  }

  return (
    <Screen>
      {outfit ? (
        <SavedOutfitContent outfit={outfit} onDeleted={closeScreen} />
      ) : (
        <>
          <NavigationHeader />
          {!isClosing && <MissingRecordState noun="outfit" />}
        </>
      )}
    </Screen>
  );
}
