import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { isEqual, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { Item, Outfit } from '../../api/generated';
import { countOccasions } from '../../domain/closetCounts';
import { OUTFIT_OCCASIONS } from '../../domain/options';
import {
  pickEditedFields,
  toOutfitFields,
  toOutfitFormValues,
  transferPlacements,
  validateEditedItems,
} from '../../domain/outfitForm';
import { MAX_OUTFIT_ITEMS, toggleOutfitItem } from '../../domain/outfitSlots';
import { foldText } from '../../domain/text';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useItemList } from '../../hooks/useItemList';
import { useServices } from '../../services/ServicesContext';
import { useClosetActions, useOutfits } from '../../stores/closetHooks';
import { showToast } from '../../stores/toastStore';

export type OutfitFormOptions = {
  /** The outfit to edit. If it is deleted while the form is open, saving creates a new one. */
  outfit?: Outfit;
  initialItemIds?: string[];
  onSaved: (outfitId: string) => void;
};

export type OutfitForm = ReturnType<typeof useOutfitForm>;

export function useOutfitForm({ outfit, initialItemIds, onSaved }: OutfitFormOptions) {
  const { haptics } = useServices();
  const { createOutfit, updateOutfit } = useClosetActions();
  const outfits = useOutfits();
  // Read once, so that a sync cannot replace what is being edited.
  const [initialValues] = useState(() =>
    toOutfitFormValues(outfit ?? { item_ids: initialItemIds }),
  );
  const occasions = useMemo(
    () =>
      uniqBy([...OUTFIT_OCCASIONS, ...countOccasions(outfits).map(({ value }) => value)], foldText),
    [outfits],
  );

  const form = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    onSubmit: (): void => saveOutfit(),
  });
  const values = useStore(form.store, (state) => state.values);
  const items = useItemList(values.item_ids);
  const markSaved = useDiscardPrompt(!isEqual(values, initialValues));

  function saveOutfit(): void {
    const fields = toOutfitFields(values, items, occasions);
    if (outfit) {
      updateOutfit(outfit.id, pickEditedFields(fields, values, initialValues));
    }
    const outfitId = outfit?.id ?? createOutfit({ ...fields, source: 'manual' });
    haptics.playSuccess();
    markSaved();
    onSaved(outfitId);
  }

  function toggleItem(item: Item): void {
    const nextItems = toggleOutfitItem(items, item);
    if (nextItems.length > MAX_OUTFIT_ITEMS) {
      showToast(`An outfit can have up to ${MAX_OUTFIT_ITEMS} items. Remove one first.`);
      return;
    }
    haptics.playSelection();
    form.setFieldValue(
      'item_ids',
      nextItems.map(({ id }) => id),
    );
    form.setFieldValue('layout', transferPlacements(values.layout, items, nextItems));
  }

  const itemsError = validateEditedItems(items, outfit?.item_ids);
  return { form, values, items, itemsError, occasions, toggleItem };
}
