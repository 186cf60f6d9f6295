import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Item } from '../../api/generated';
import { findClosetGap } from '../../domain/recommendation';
import type { StackScreenProps } from '../../navigation/types';
import { useItems } from '../../stores/closetHooks';
import { Banner } from '../common/Banner';
import { AddItemSheet } from './AddItemSheet';

type Props = { item: Item };

/** Confirms that `item` was added and offers the next step: more clothes, or the first outfit. */
export function NewItemNotice({ item }: Props): ReactElement {
  const navigation = useNavigation<StackScreenProps<'ItemDetail'>['navigation']>();
  const items = useItems();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const gap = findClosetGap(items);
  const previousGap = findClosetGap(items.filter(({ id }) => id !== item.id));

  if (!gap && previousGap?.kind === 'missing') {
    return (
      <Banner
        tone="accent"
        icon="creation"
        message="Your first outfit is ready"
        action={{ label: 'See it', onPress: () => navigation.popTo('Tabs', { screen: 'Today' }) }}
      />
    );
  }
  return (
    <>
      <Banner
        tone="accent"
        icon="check"
        message={gap?.kind === 'missing' ? `Saved. ${gap.message}.` : 'Saved to your closet'}
        action={{ label: 'Add more', onPress: () => setIsSheetVisible(true) }}
      />
      <AddItemSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
