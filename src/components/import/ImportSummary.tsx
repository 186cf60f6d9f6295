import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDraftPending, isDraftReady, type ItemDraft } from '../../domain/itemDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { describeImport } from './importText';

type Props = { drafts: readonly ItemDraft[] };

function describeReadiness(drafts: readonly ItemDraft[]): string {
  const readyCount = drafts.filter(isDraftReady).length;
  if (readyCount === 0) {
    return 'Nothing is ready to save yet.';
  }
  return readyCount === drafts.length
    ? `${readyCount} ready. Tap a photo to correct it.`
    : `${readyCount} of ${drafts.length} ready. The rest stay in review.`;
}

export function ImportSummary({ drafts }: Props): ReactElement {
  const isOnline = useIsOnline();
  const pendingCount = drafts.filter(isDraftPending).length;
  return (
    <View style={styles.summary}>
      <AppText variant="small" color="secondaryText" isCentered>
        {pendingCount > 0 ? describeImport(drafts, isOnline) : describeReadiness(drafts)}
      </AppText>
      {pendingCount > 0 && (
        <ProgressBar accessibilityLabel="Import" fraction={1 - pendingCount / drafts.length} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
