import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/text';
import { useClosetActions, useSyncStatus } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { Sheet } from '../common/Sheet';
import { RejectedEntryRow } from './RejectedEntryRow';
import { summarizeSyncStatus } from './syncText';

/** A bulk edit can be rejected thousands of times, and the sheet's list is not virtualised. */
const MAX_VISIBLE_ENTRY_COUNT = 20;

type Props = { isVisible: boolean; onClose: () => void };

export function SyncSheet({ isVisible, onClose }: Props): ReactElement {
  const status = useSyncStatus();
  const { retryRejectedEntry } = useClosetActions();
  const [isSyncing, setIsSyncing] = useState(false);
  const summary = summarizeSyncStatus(status);
  const visibleEntries = status.rejectedEntries.slice(0, MAX_VISIBLE_ENTRY_COUNT);
  const hiddenCount = status.rejectedEntries.length - visibleEntries.length;

  async function syncNow(): Promise<void> {
    setIsSyncing(true);
    status.rejectedEntries.forEach((entry) => retryRejectedEntry(entry.sequence));
    await status.refresh();
    setIsSyncing(false);
  }

  return (
    <Sheet isVisible={isVisible} title="Sync" onClose={onClose}>
      <View style={styles.summary}>
        <Icon
          name={summary.icon}
          color={summary.needsAttention ? 'destructive' : 'secondaryText'}
        />
        <View style={styles.summaryText}>
          <AppText variant="bodyBold" aria-live="polite">
            {summary.title}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {summary.message}
          </AppText>
        </View>
      </View>
      {visibleEntries.length > 0 && (
        <ListGroup>
          {visibleEntries.map((entry) => (
            <RejectedEntryRow key={entry.sequence} entry={entry} />
          ))}
        </ListGroup>
      )}
      {hiddenCount > 0 && (
        <AppText variant="small" color="secondaryText" isCentered>
          {`And ${formatCount(hiddenCount, 'more change')}`}
        </AppText>
      )}
      <Button
        label={visibleEntries.length > 1 ? 'Retry all' : 'Sync now'}
        icon="sync"
        variant="secondary"
        isLoading={isSyncing}
        onPress={syncNow}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  summaryText: { flex: 1, gap: 2 },
});
