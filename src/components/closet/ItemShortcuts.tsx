import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../api/generated';
import { isAvailable } from '../../domain/recommendation';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';

type Props = { item: Item };

export function ItemShortcuts({ item }: Props): ReactElement {
  const navigation = useNavigation<StackScreenProps<'ItemDetail'>['navigation']>();
  return (
    <View style={styles.row}>
      {isAvailable(item) && (
        <Button
          label="Style this"
          icon="hanger"
          variant="secondary"
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Today', params: { requiredItemId: item.id } })
          }
          style={styles.button}
        />
      )}
      <Button
        label="Try on"
        icon="creation-outline"
        variant="secondary"
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Fitting', params: { itemIds: [item.id] } })
        }
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
