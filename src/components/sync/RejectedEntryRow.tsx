import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useClosetState } from '../../stores/closetContext';
import { useClosetActions } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import type { ClosetState } from '../../sync/closetState';
import { isCreate } from '../../sync/operations';
import type { OutboxEntry } from '../../sync/outbox';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { describeOperation, describeRejection } from './syncText';

type Props = { entry: OutboxEntry };

export function RejectedEntryRow({ entry }: Props): ReactElement {
  const { operation, rejection, sequence } = entry;
  const { dialogs } = useServices();
  const { retryRejectedEntry, discardRejectedEntry } = useClosetActions();
  const recordName = useClosetState((state) => findRecordName(state, operation.id));
  const description = describeOperation(operation, recordName);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this change?',
      message: isCreate(operation)
        ? `${description} will be undone, along with any changes that need it.`
        : `${description} will be undone.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      discardRejectedEntry(sequence);
    }
  }

  return (
    <View style={styles.row}>
      <AppText variant="bodyBold">{description}</AppText>
      <AppText variant="small" color="secondaryText">
        {describeRejection(rejection)}
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Retry"
          accessibilityLabel={`Retry: ${description}`}
          icon="refresh"
          size="small"
          onPress={() => retryRejectedEntry(sequence)}
        />
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${description}`}
          variant="destructive"
          size="small"
          onPress={confirmDiscard}
        />
      </View>
    </View>
  );
}

/** A record with an unsent deletion is only in the snapshot. */
function findRecordName({ replica, snapshot }: ClosetState, id: string): string | undefined {
  const record =
    replica.items.byId.get(id) ??
    replica.outfits.byId.get(id) ??
    snapshot.items.get(id) ??
    snapshot.outfits.get(id);
  return record?.name;
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
