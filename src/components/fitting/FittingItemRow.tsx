import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../api/generated';
import { spacing } from '../../styles/metrics';
import { ItemTile } from '../closet/ItemTile';

type Props = { items: Item[] };

/** The clothes of a fitting. Each opens its item. */
export function FittingItemRow({ items }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {items.map((item) => (
        <View key={item.id} style={styles.tile}>
          <ItemTile
            item={item}
            onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  tile: { width: 53 },
});
