import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { isEqual } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '../../api/generated';
import { getItemFormValues } from '../../domain/itemForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useClosetActions } from '../../stores/closetHooks';
import { ScreenContent } from '../common/ScreenContent';
import { ItemFormFields } from './ItemFormFields';
import { ItemFormFooter } from './ItemFormFooter';
import { ItemImage } from './ItemImage';
import { PhotoFrame } from './PhotoFrame';
import { useItemForm } from './useItemForm';

type Props = { item: Item };

export function EditItemForm({ item }: Props): ReactElement {
  const navigation = useNavigation();
  const { updateItem } = useClosetActions();
  const baseValues = useMemo(() => getItemFormValues(item), [item]);

  const form = useItemForm({
    baseValues,
    onSubmit(fields): void {
      // Unedited fields equal the item's current ones, which `updateItem` does not send.
      updateItem(item.id, fields);
      markSaved();
      navigation.goBack();
    },
  });
  const hasChanges = useStore(form.store, (state) => !isEqual(state.values, baseValues));
  const markSaved = useDiscardPrompt(hasChanges);

  return (
    <ScreenContent footer={<ItemFormFooter form={form} />}>
      <PhotoFrame style={styles.photo}>
        <ItemImage item={item} />
      </PhotoFrame>
      <ItemFormFields form={form} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ photo: { width: 132, alignSelf: 'center' } });
