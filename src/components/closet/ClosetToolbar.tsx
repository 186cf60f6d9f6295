import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';
import { CategoryChips } from './CategoryChips';
import { ClosetFilterSheet } from './ClosetFilterSheet';
import { type ClosetView, countSheetFilters } from './useClosetView';

type Props = { view: ClosetView };

/** The controls that stay above the grid: search, the filter button and the category chips. */
export function ClosetToolbar({ view }: Props): ReactElement {
  const styles = useStyles();
  const { options, updateOptions, matchingItems } = view;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const filterCount = countSheetFilters(options);
  const isFiltered = filterCount > 0;

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <SearchField
          label="Search your closet"
          value={options.query}
          onChangeText={(query) => updateOptions({ query })}
          style={styles.search}
        />
        <Touchable
          accessibilityLabel={isFiltered ? `Filter and sort, ${filterCount} on` : 'Filter and sort'}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetVisible(true);
          }}
          style={[styles.filterButton, isFiltered && styles.activeFilterButton]}
        >
          <Icon name="tune-variant" size={20} color={isFiltered ? 'onInverseSurface' : 'text'} />
          {isFiltered && (
            <AppText variant="labelBold" color="onInverseSurface">
              {filterCount}
            </AppText>
          )}
        </Touchable>
      </View>
      <CategoryChips
        items={matchingItems}
        value={options.category}
        onChange={(category) => updateOptions({ category })}
      />
      <ClosetFilterSheet
        view={view}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: { gap: spacing.sm },
  searchRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  search: { flex: 1 },
  filterButton: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  activeFilterButton: { backgroundColor: colors.inverseSurface },
}));
