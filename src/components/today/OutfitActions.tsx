import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLogWear } from '../../hooks/useLogWear';
import { useMatchingOutfit } from '../../hooks/useMatchingOutfit';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';

type Props = { itemIds: string[]; onWorn?: () => void; onRegenerate: () => void };

export function OutfitActions({ itemIds, onWorn, onRegenerate }: Props): ReactElement {
  const navigation = useNavigation();
  const logWear = useLogWear();
  const outfitId = useMatchingOutfit(itemIds)?.id;

  async function wearOutfit(): Promise<void> {
    if (await logWear({ itemIds, outfitId })) {
      onWorn?.();
    }
  }

  function openFitting(): void {
    navigation.navigate('Tabs', { screen: 'Fitting', params: { itemIds, outfitId } });
  }

  return (
    <View style={styles.actions}>
      <Button label="Wear this" onPress={wearOutfit} style={styles.primary} />
      <Button
        label="Try on"
        variant="secondary"
        size="small"
        onPress={openFitting}
        style={styles.secondary}
      />
      <Button
        label="Another"
        variant="secondary"
        size="small"
        onPress={onRegenerate}
        style={styles.secondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { flexGrow: 5 },
  secondary: { flexGrow: 1 },
});
