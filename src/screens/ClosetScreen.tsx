import { type ReactElement, useCallback, useMemo, useState } from 'react';

import type { Item } from '../api/generated';
import { AddItemSheet } from '../components/closet/AddItemSheet';
import { ClosetEmptyState } from '../components/closet/ClosetEmptyState';
import { ClosetNotice } from '../components/closet/ClosetNotice';
import { ClosetToolbar } from '../components/closet/ClosetToolbar';
import { ClosetToolbarSkeleton } from '../components/closet/ClosetToolbarSkeleton';
import { FloatingActionMenu } from '../components/closet/FloatingActionMenu';
import { ItemTile } from '../components/closet/ItemTile';
import { SelectionActions } from '../components/closet/SelectionActions';
import { SelectionHeader } from '../components/closet/SelectionHeader';
import { StyleTagChips } from '../components/closet/StyleTagChips';
import { useClosetView } from '../components/closet/useClosetView';
import { useItemSelection } from '../components/closet/useItemSelection';
import { FLOATING_BUTTON_CLEARANCE } from '../components/common/FloatingActionButton';
import { Grid } from '../components/common/Grid';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { ImportNotice } from '../components/import/ImportNotice';
import { SyncIndicator } from '../components/sync/SyncIndicator';
import { useAddItems } from '../hooks/useAddItems';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { TabScreenProps } from '../navigation/types';
import { useItems, useSyncStatus } from '../stores/closetHooks';

export function ClosetScreen({ navigation }: TabScreenProps<'Closet'>): ReactElement {
  const hasItems = useItems().length > 0;
  const { initialSync, refresh } = useSyncStatus();
  const isLoading = !hasItems && initialSync === 'pending';
  const refreshProps = usePullToRefresh(refresh);
  const view = useClosetView();
  const { selectedIds, selectItems, toggleItem, endSelection } = useItemSelection();
  const addItems = useAddItems();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);

  // An action never applies to an item that a filter has hidden.
  const selectedItems = useMemo(() => {
    const idSet = new Set(selectedIds);
    return view.visibleItems.filter((item) => idSet.has(item.id));
  }, [view.visibleItems, selectedIds]);

  const openItem = useCallback(
    (item: Item) => navigation.navigate('ItemDetail', { itemId: item.id }),
    [navigation],
  );

  return (
    <Screen>
      {selectedIds ? (
        <SelectionHeader
          selectedCount={selectedItems.length}
          onSelectAll={() => selectItems(view.visibleItems)}
          onCancel={endSelection}
        />
      ) : (
        <TabHeader title="Closet">
          <SyncIndicator />
          {hasItems && (
            <IconButton
              icon="checkbox-marked-circle-outline"
              accessibilityLabel="Select items"
              onPress={() => selectItems([])}
            />
          )}
          <IconButton
            icon="chart-box-outline"
            accessibilityLabel="Stats"
            onPress={() => navigation.navigate('Stats')}
          />
        </TabHeader>
      )}
      {hasItems && <ClosetToolbar view={view} />}
      {isLoading && <ClosetToolbarSkeleton />}
      <Grid
        {...refreshProps}
        layout="tile"
        data={view.visibleItems}
        extraData={selectedIds}
        scrollResetKey={view.options}
        isLoading={isLoading}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        header={
          <>
            <StyleTagChips view={view} />
            <ImportNotice />
            <ClosetNotice view={view} />
          </>
        }
        emptyState={<ClosetEmptyState view={view} onAdd={() => setIsAddSheetVisible(true)} />}
        renderEntry={(item) => (
          <ItemTile
            item={item}
            isSelected={selectedIds?.includes(item.id)}
            onPress={selectedIds ? toggleItem : openItem}
            onLongPress={toggleItem}
          />
        )}
      />
      {selectedIds && (
        <SelectionActions
          items={selectedItems}
          isArchive={view.options.status === 'archived'}
          onDone={endSelection}
        />
      )}
      {/* An empty state has its own action, which this button would cover on a small screen. */}
      {!selectedIds && view.visibleItems.length > 0 && (
        <FloatingActionMenu
          accessibilityLabel="Add items"
          actions={[
            { label: 'Camera', icon: 'camera-outline', onPress: () => void addItems('camera') },
            {
              label: 'Photos',
              icon: 'image-multiple-outline',
              onPress: () => void addItems('library'),
            },
          ]}
        />
      )}
      <AddItemSheet isVisible={isAddSheetVisible} onClose={() => setIsAddSheetVisible(false)} />
    </Screen>
  );
}
