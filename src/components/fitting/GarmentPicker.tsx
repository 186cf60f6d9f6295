import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item, ItemPlacement } from '../../api/generated';
import { getItemName } from '../../domain/itemText';
import { formatList } from '../../domain/text';
import { CARD_ASPECT_RATIO, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { OutfitCollage } from '../outfit/OutfitCollage';

type Props = { items: Item[]; layout?: ItemPlacement[] | null; onPress: () => void };

/** A 3:4 card that shows the clothes to try on. */
export function GarmentPicker({ items, layout, onPress }: Props): ReactElement {
  const styles = useStyles();
  const isEmpty = items.length === 0;
  return (
    <Touchable
      accessibilityLabel={
        isEmpty ? 'Choose clothes' : `Change clothes: ${formatList(items.map(getItemName))}`
      }
      onPress={onPress}
      style={styles.card}
    >
      {isEmpty ? (
        <>
          <View style={styles.addBadge}>
            <Icon name="hanger" />
          </View>
          <AppText variant="label" color="secondaryText" isCentered>
            Choose clothes
          </AppText>
        </>
      ) : (
        <>
          <View style={StyleSheet.absoluteFill}>
            <OutfitCollage items={items} layout={layout} />
          </View>
          <View style={styles.editBadge}>
            <Icon name="pencil-outline" size={18} />
          </View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  addBadge: { padding: spacing.md, borderRadius: radii.circle, backgroundColor: colors.accentTint },
  editBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.circle,
    backgroundColor: colors.background,
  },
}));
