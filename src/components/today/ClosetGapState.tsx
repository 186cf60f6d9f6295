import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ClosetGap } from '../../domain/recommendation';
import { AddItemSheet } from '../closet/AddItemSheet';
import { EmptyState } from '../common/EmptyState';

type Props = { gap: ClosetGap };

export function ClosetGapState({ gap }: Props): ReactElement {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <EmptyState
        illustration="closet"
        title={gap.message}
        action={
          gap.kind === 'missing'
            ? { label: 'Add', icon: 'plus', onPress: () => setIsSheetVisible(true) }
            : {
                label: 'Open closet',
                onPress: () => navigation.navigate('Tabs', { screen: 'Closet' }),
              }
        }
      />
      <AddItemSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
