import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '../../api/generated';
import { getItemName } from '../../domain/itemText';
import type { StackScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ItemImage } from './ItemImage';

type Props = {
  item: Item;
  description: string;
  /** A figure in place of the chevron. */
  value?: string;
};

/** A thumbnail, name and description that open the item. */
export function ItemRow({ item, description, value }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<StackScreenProps<'ItemDetail'>['navigation']>();
  const name = getItemName(item);
  return (
    <Touchable
      accessibilityLabel={[name, description, value].filter(Boolean).join(', ')}
      onPress={() => navigation.push('ItemDetail', { itemId: item.id })}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <ItemImage item={item} />
      </View>
      <View style={styles.labels}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {description}
        </AppText>
      </View>
      {value ? (
        <AppText variant="bodyBold" style={styles.value}>
          {value}
        </AppText>
      ) : (
        <Icon name="chevron-right" size={22} color="secondaryText" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: 60,
    height: 60,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.garmentTile,
  },
  labels: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
}));
