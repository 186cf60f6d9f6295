import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Weather } from '../../api/generated';
import type { LocalDate } from '../../domain/dates';
import { RECOMMENDATION_OCCASIONS } from '../../domain/options';
import { useSuggestions } from '../../hooks/useSuggestions';
import { spacing } from '../../styles/metrics';
import { ChipGroup } from '../common/ChipGroup';
import { SuggestionPager } from './SuggestionPager';

type Props = { date: LocalDate; weather: Weather; onWorn: () => void };

export function SuggestedOutfits({ date, weather, onWorn }: Props): ReactElement {
  const suggestions = useSuggestions(date, weather);
  const { seed, occasion = null, requiredItemIds } = suggestions.options;
  return (
    <>
      <View style={styles.occasions}>
        <ChipGroup
          accessibilityLabel="Occasion"
          options={RECOMMENDATION_OCCASIONS}
          selected={occasion}
          onPress={suggestions.setOccasion}
        />
      </View>
      {suggestions.outfits.length > 0 && (
        <SuggestionPager
          // A new set of outfits starts at its first page.
          key={[date, seed, occasion, requiredItemIds].join()}
          suggestions={suggestions}
          onWorn={onWorn}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  occasions: { marginHorizontal: -spacing.gutter, paddingVertical: spacing.xs },
});
