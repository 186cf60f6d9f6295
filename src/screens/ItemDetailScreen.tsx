import { type ReactElement, useState } from 'react';

import { ItemFigures } from '../components/closet/ItemFigures';
import { ItemHeading } from '../components/closet/ItemHeading';
import { ItemOutfits } from '../components/closet/ItemOutfits';
import { ItemPhotoEditor } from '../components/closet/ItemPhotoEditor';
import { ItemProperties } from '../components/closet/ItemProperties';
import { ItemShortcuts } from '../components/closet/ItemShortcuts';
import { ItemStatusRows } from '../components/closet/ItemStatusRows';
import { NewItemNotice } from '../components/closet/NewItemNotice';
import { useItemCommands } from '../components/closet/useItemCommands';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { MissingRecordState } from '../components/sync/MissingRecordState';
import { useLogWear } from '../hooks/useLogWear';
import type { StackScreenProps } from '../navigation/types';
import { useItem } from '../stores/closetHooks';

export function ItemDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ItemDetail'>): ReactElement {
  const { itemId, isNew } = route.params;
  const item = useItem(itemId);
  const logWear = useLogWear();
  const { setStatus, deleteItems } = useItemCommands();
  const [isClosing, setIsClosing] = useState(false);

  if (!item) {
    return (
      <Screen>
        <NavigationHeader />
        {!isClosing && <MissingRecordState noun="item" />}
      </Screen>
    );
  }

  const isArchived = item.status === 'archived';
  const toggleArchived = (): void => setStatus([item], isArchived ? 'active' : 'archived');
  const deleteItem = async (): Promise<void> => {
    if (await deleteItems([item])) {
      setIsClosing(true);
      navigation.goBack();
    }
  };

  const mainAction = isArchived ? (
    <Button label="Restore to closet" icon="archive-arrow-up-outline" onPress={toggleArchived} />
  ) : (
    <Button label="Mark worn today" icon="check" onPress={() => logWear({ itemIds: [itemId] })} />
  );

  return (
    <Screen>
      <NavigationHeader>
        <IconButton icon="trash-can-outline" accessibilityLabel="Delete" onPress={deleteItem} />
        {!isArchived && (
          <IconButton
            icon="archive-outline"
            accessibilityLabel="Archive"
            onPress={toggleArchived}
          />
        )}
        <IconButton
          icon="pencil-outline"
          accessibilityLabel="Edit"
          onPress={() => navigation.navigate('EditItem', { itemId })}
        />
      </NavigationHeader>
      <ScreenContent key={itemId} footer={mainAction}>
        {isArchived && <Banner icon="archive-outline" message="Archived, so it isn’t suggested." />}
        {isNew && !isArchived && <NewItemNotice item={item} />}
        <ItemPhotoEditor item={item} />
        <ItemHeading item={item} />
        <ItemFigures item={item} />
        <ItemShortcuts item={item} />
        {!isArchived && <ItemStatusRows item={item} />}
        <ItemOutfits item={item} />
        <ItemProperties item={item} />
      </ScreenContent>
    </Screen>
  );
}
