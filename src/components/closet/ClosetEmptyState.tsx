import type { ReactElement } from 'react';

import { CATEGORY_LABELS } from '../../domain/options';
import { useItems, useSyncStatus } from '../../stores/closetHooks';
import { EmptyState } from '../common/EmptyState';
import { SyncErrorState } from '../sync/SyncErrorState';
import type { ClosetView } from './useClosetView';

type Props = { view: ClosetView; onAdd: () => void };

/** Explains why the grid shows no items, and offers the way out. */
export function ClosetEmptyState({ view, onAdd }: Props): ReactElement {
  const items = useItems();
  const { initialSync } = useSyncStatus();
  const { status, category, query } = view.options;

  if (items.length === 0 && initialSync === 'failed') {
    return <SyncErrorState title="We couldn’t load your closet" />;
  }
  if (items.length === 0) {
    return (
      <EmptyState
        illustration="closet"
        title="Your closet is empty"
        message="Photograph your clothes and we’ll cut them out and tag them for you."
        action={{ label: 'Add', icon: 'plus', onPress: onAdd }}
      />
    );
  }
  const hasCategory = items.some((item) => item.category === category);
  if (category && !hasCategory && query === '' && status === 'active') {
    return (
      <EmptyState
        illustration="closet"
        title={`No ${CATEGORY_LABELS[category].plural.toLowerCase()} yet`}
        action={{ label: 'Add', icon: 'plus', onPress: onAdd }}
      />
    );
  }
  if (items.some((item) => item.status === status)) {
    return (
      <EmptyState
        illustration="search"
        title="No matches"
        message="Try other words or fewer filters."
        action={{ label: 'Clear filters', onPress: view.clearFilters }}
      />
    );
  }
  return status === 'archived' ? (
    <EmptyState
      illustration="closet"
      title="Nothing is archived"
      message="Archive what you no longer wear to keep it out of your outfits."
    />
  ) : (
    <EmptyState
      illustration="closet"
      title="Everything is archived"
      action={{ label: 'Show archived', onPress: () => view.updateOptions({ status: 'archived' }) }}
    />
  );
}
