import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { filterItems } from '../../domain/closetSearch';
import { formatCount } from '../../domain/text';
import { useItems } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import type { ClosetView } from './useClosetView';
import { useItemCommands } from './useItemCommands';

type Props = { view: ClosetView };

/** Says that the archive is showing, or else how many items are in the wash. */
export function ClosetNotice({ view }: Props): ReactElement | null {
  const { setUnavailable } = useItemCommands();
  const unavailableItems = filterItems(useItems(), { isUnavailableOnly: true });

  function clearUnavailableItems(): void {
    setUnavailable(unavailableItems, false);
    view.updateOptions({ isUnavailableOnly: false });
  }

  if (view.options.status === 'archived') {
    return (
      <Banner
        icon="archive-outline"
        message="Archived items"
        action={{
          label: 'Back to closet',
          onPress: () => view.updateOptions({ status: 'active' }),
        }}
        style={styles.notice}
      />
    );
  }
  if (unavailableItems.length === 0 || view.options.query !== '') {
    return null;
  }
  return (
    <Banner
      icon="washing-machine"
      message={`${formatCount(unavailableItems.length, 'item')} in the wash`}
      action={{ label: 'All clean', onPress: clearUnavailableItems }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: 6 },
});
