import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Outfit } from '../../api/generated';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { PlanOutfitSheet } from './PlanOutfitSheet';

type Props = { outfit: Outfit };

export function OutfitShortcuts({ outfit }: Props): ReactElement {
  const navigation = useNavigation<StackScreenProps<'SavedOutfit'>['navigation']>();
  const [isPlanning, setIsPlanning] = useState(false);
  const { id: outfitId, item_ids: itemIds } = outfit;
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        label="Try on"
        icon="creation-outline"
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Fitting', params: { itemIds, outfitId } })
        }
      />
      <Button
        {...buttonProps}
        label="Plan"
        icon="calendar-plus-outline"
        onPress={() => setIsPlanning(true)}
      />
      <Button
        {...buttonProps}
        label="Post"
        icon="compass-outline"
        onPress={() => navigation.navigate('CreatePost', { outfitId })}
      />
      <PlanOutfitSheet
        outfit={outfit}
        isVisible={isPlanning}
        onClose={() => setIsPlanning(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
