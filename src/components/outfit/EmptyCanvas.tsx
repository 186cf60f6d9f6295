import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_OUTFIT_ITEMS, MIN_OUTFIT_ITEMS } from '../../domain/outfitSlots';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function EmptyCanvas(): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name="hanger" size={44} color="onGarmentTile" />
      <AppText variant="label" color="onGarmentTile" isCentered>
        Pick {MIN_OUTFIT_ITEMS} to {MAX_OUTFIT_ITEMS} items below
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
