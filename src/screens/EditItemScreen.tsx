import type { ReactElement } from 'react';

import { EditItemForm } from '../components/closet/EditItemForm';
import { MissingItemState } from '../components/closet/MissingItemState';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import type { StackScreenProps } from '../navigation/types';
import { useItem } from '../stores/closetHooks';

export function EditItemScreen({ route }: StackScreenProps<'EditItem'>): ReactElement {
  const item = useItem(route.params.itemId);
  return (
    <Screen isModal>
      <NavigationHeader isModal title="Edit item" />
      {item ? <EditItemForm item={item} /> : <MissingItemState />}
    </Screen>
  );
}
