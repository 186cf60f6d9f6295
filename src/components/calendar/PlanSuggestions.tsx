import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conditions } from '../../domain/conditions';
import type { LocalDate } from '../../domain/dates';
import { getItemName } from '../../domain/itemText';
import { applyPlannedWears } from '../../domain/plannedOutfits';
import { RECOMMENDATION_COUNT } from '../../domain/recommendation/recommendOutfits';
import {
  createSuggestionState,
  listSuggestions,
  regenerateRecommendations,
} from '../../domain/suggestions';
import { useToday } from '../../hooks/useToday';
import { useItems, useItemsById, usePlannedOutfits } from '../../stores/closetHooks';
import { useProfile } from '../../stores/sessionStore';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { OutfitCollage } from '../outfit/OutfitCollage';

type Props = { date: LocalDate; conditions: Conditions; onSelect: (itemIds: string[]) => void };

/** Outfits for the forecast of `date`. Give it `date` as its key. */
export function PlanSuggestions({ date, conditions, onSelect }: Props): ReactElement | null {
  const today = useToday();
  const items = useItems();
  const itemsById = useItemsById();
  const plans = usePlannedOutfits();
  const unit = useProfile().temp_unit;
  const [state, setState] = useState(() => createSuggestionState(date));
  const suggestions = useMemo(
    () =>
      listSuggestions(state, {
        items: applyPlannedWears(items, plans, today, date),
        conditions,
        unit,
      }),
    [state, items, plans, today, date, conditions, unit],
  );
  if (suggestions.length === 0) {
    return null;
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="label" color="secondaryText" style={styles.title}>
          Tap a suggestion to plan it
        </AppText>
        <Button
          label="Another"
          variant="text"
          size="small"
          onPress={() => setState(regenerateRecommendations(state, suggestions))}
        />
      </View>
      <View style={styles.suggestions}>
        {suggestions.map(({ key, itemIds, reason }) => {
          const outfitItems = itemIds.flatMap((id) => itemsById.get(id) ?? []);
          return (
            <View key={key} style={styles.suggestion}>
              <Touchable
                accessibilityLabel={`Plan ${outfitItems.map(getItemName).join(', ')}. ${reason}`}
                onPress={() => onSelect(itemIds)}
              >
                <OutfitCollage items={outfitItems} />
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
  suggestions: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  suggestion: { width: `${100 / RECOMMENDATION_COUNT}%`, paddingHorizontal: spacing.xs },
});
