import type { ReactElement } from 'react';

import { EditItemForm } from '../components/closet/EditItemForm';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { MissingRecordState } from '../components/sync/MissingRecordState';
import type { StackScreenProps } from '../navigation/types';
import { useItem } from '../stores/closetHooks';

export function EditItemScreen({ route }: StackScreenProps<'EditItem'>): ReactElement {
  const item = useItem(route.params.itemId);
  return (
    <Screen isModal>
      <NavigationHeader isModal title="Edit item" />
      {item ? <EditItemForm item={item} /> : <MissingRecordState noun="item" />}
    </Screen>
  );
}
