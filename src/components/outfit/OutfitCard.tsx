import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Outfit } from '../../api/generated';
import { suggestOutfitName } from '../../domain/outfitName';
import { formatCount } from '../../domain/text';
import { useItemList } from '../../hooks/useItemList';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { OutfitCollage } from './OutfitCollage';

type Props = { outfit: Outfit; onPress: (outfit: Outfit) => void; style?: StyleProp<ViewStyle> };

/** An outfit's collage and name. It fills its parent's width unless `style` sets one. */
export const OutfitCard = memo(function OutfitCard({
  outfit,
  onPress,
  style,
}: Props): ReactElement {
  const items = useItemList(outfit.item_ids);
  const name = outfit.name || suggestOutfitName(items);
  const details = [outfit.occasion, formatCount(items.length, 'item')].filter(Boolean);
  return (
    <Touchable
      accessibilityLabel={[name, ...details].join(', ')}
      onPress={() => onPress(outfit)}
      style={style}
    >
      <OutfitCollage items={items} layout={outfit.layout} />
      <AppText variant="labelBold" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.details}>
        {details.join(' · ')}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  name: { marginTop: spacing.sm, paddingHorizontal: 2 },
  details: { marginBottom: spacing.xs, paddingHorizontal: 2 },
});
