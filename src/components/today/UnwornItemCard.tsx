import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Weather } from '../../api/generated';
import { getCurrentConditions } from '../../domain/conditions';
import { formatRelativeDate, type LocalDate } from '../../domain/dates';
import { getItemName } from '../../domain/itemText';
import { selectUnwornItem } from '../../domain/recommendation';
import { useItems } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import { ItemTile } from '../closet/ItemTile';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Section } from '../common/Section';

type Props = { date: LocalDate; weather: Weather; onSelect: (itemId: string) => void };

export function UnwornItemCard({ date, weather, onSelect }: Props): ReactElement | null {
  const navigation = useNavigation();
  const items = useItems();
  const item = useMemo(
    () => selectUnwornItem(items, getCurrentConditions(weather), date),
    [items, weather, date],
  );
  if (!item) {
    return null;
  }
  return (
    <Section title="Remember this?">
      <View style={styles.card}>
        <View style={styles.tile}>
          <ItemTile
            item={item}
            onPress={({ id }) => navigation.navigate('ItemDetail', { itemId: id })}
          />
        </View>
        <View style={styles.details}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {getItemName(item)}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {item.last_worn_on
              ? `Last worn ${formatRelativeDate(item.last_worn_on, date)}`
              : 'Never worn'}
          </AppText>
          <Button
            label="Style this"
            icon="hanger"
            variant="secondary"
            size="small"
            onPress={() => onSelect(item.id)}
            style={styles.button}
          />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  tile: { width: 120 },
  details: { flex: 1, alignItems: 'flex-start' },
  button: { marginTop: spacing.md },
});
