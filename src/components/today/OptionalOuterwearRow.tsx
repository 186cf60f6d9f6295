import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '../../api/generated';
import { getItemName } from '../../domain/itemText';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { ItemImage } from '../closet/ItemImage';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type Props = { item: Item; reason: string | null; onAdd: () => void };

export function OptionalOuterwearRow({ item, reason, onAdd }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={`Take along ${getItemName(item)}. ${reason}`}
      accessibilityHint="Adds it to the outfit"
      onPress={onAdd}
      style={styles.row}
    >
      <View style={styles.image}>
        <ItemImage item={item} />
      </View>
      <View style={styles.labels}>
        <AppText variant="labelBold" numberOfLines={1}>
          Take along
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {reason}
        </AppText>
      </View>
      <Icon name="plus-circle" color="accentText" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.tile + 2,
    backgroundColor: colors.background,
  },
  image: {
    width: 44,
    height: 44,
    padding: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.garmentTile,
  },
  labels: { flex: 1 },
}));
