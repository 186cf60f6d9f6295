import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Item } from '../../api/generated';
import { useOutfits } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { OutfitCard } from '../outfit/OutfitCard';

type Props = { item: Item };

/** A carousel of the saved outfits that contain `item`. */
export function ItemOutfits({ item }: Props): ReactElement {
  const navigation = useNavigation();
  const outfits = useOutfits().filter((outfit) => outfit.item_ids.includes(item.id));

  const createButton = item.status === 'active' && (
    <Button
      label="New outfit"
      icon="plus"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('OutfitBuilder', { itemIds: [item.id] })}
      style={styles.createButton}
    />
  );

  return (
    <Section
      title="Outfits"
      description={outfits.length === 0 ? 'Not in a saved outfit yet' : undefined}
      action={createButton}
    >
      {outfits.length > 0 && (
        <FlatList
          horizontal
          data={outfits}
          initialNumToRender={4}
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.cards}
          renderItem={({ item: outfit }) => (
            <OutfitCard
              outfit={outfit}
              onPress={() => navigation.navigate('SavedOutfit', { outfitId: outfit.id })}
              style={styles.card}
            />
          )}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  createButton: { marginRight: -spacing.md },
  carousel: { marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { width: 132 },
});
