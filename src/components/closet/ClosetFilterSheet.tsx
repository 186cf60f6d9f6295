import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CLOSET_SORT_OPTIONS } from '../../domain/closetSearch';
import { formatCount } from '../../domain/text';
import { useItems } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { FormField } from '../common/FormField';
import { ListGroup } from '../common/ListGroup';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { COLOR_OPTIONS, SEASON_OPTIONS } from './chipOptions';
import { type ClosetView, DEFAULT_SHEET_OPTIONS } from './useClosetView';

type Props = { view: ClosetView; isVisible: boolean; onClose: () => void };

export function ClosetFilterSheet({ view, isVisible, onClose }: Props): ReactElement {
  const { options, updateOptions, visibleItems } = view;
  const items = useItems();
  const colorOptions = COLOR_OPTIONS.filter(
    ({ value }) =>
      options.colors.includes(value) || items.some((item) => item.colors.includes(value)),
  );

  return (
    <Sheet title="Filter and sort" isVisible={isVisible} onClose={onClose}>
      <FormField label="Sort by">
        <ChipGroup
          accessibilityLabel="Sort by"
          layout="wrap"
          options={CLOSET_SORT_OPTIONS}
          selected={options.sort}
          onPress={(sort) => updateOptions({ sort })}
        />
      </FormField>
      <FormField label="Colour">
        <ChipGroup
          accessibilityLabel="Colour"
          layout="wrap"
          options={colorOptions}
          selected={options.colors}
          onPress={(color) => updateOptions({ colors: xor(options.colors, [color]) })}
        />
      </FormField>
      <FormField label="Season">
        <ChipGroup
          accessibilityLabel="Season"
          layout="wrap"
          options={SEASON_OPTIONS}
          selected={options.seasons}
          onPress={(season) => updateOptions({ seasons: xor(options.seasons, [season]) })}
        />
      </FormField>
      <ListGroup>
        <SwitchRow
          label="In the wash"
          icon="washing-machine"
          value={options.isUnavailableOnly}
          onChange={(isUnavailableOnly) => updateOptions({ isUnavailableOnly })}
        />
        <SwitchRow
          label="Archived"
          icon="archive-outline"
          value={options.status === 'archived'}
          onChange={(isArchived) => updateOptions({ status: isArchived ? 'archived' : 'active' })}
        />
      </ListGroup>
      <View style={styles.buttons}>
        <Button
          label="Reset"
          variant="secondary"
          onPress={() => updateOptions(DEFAULT_SHEET_OPTIONS)}
        />
        <Button
          label={`Show ${formatCount(visibleItems.length, 'item')}`}
          onPress={onClose}
          style={styles.showButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  showButton: { flex: 1 },
});
