import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ItemDraft } from '../../domain/itemDraft';
import { spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { DraftSummary } from './DraftSummary';
import { DraftTile } from './DraftTile';
import { useDraftProgress } from './useDraftProgress';

type Props = { draft: ItemDraft };

/** The grid cell of a draft that is still in progress, or ready to save. */
export const DraftCard = memo(function DraftCard({ draft }: Props): ReactElement {
  const colors = useColors();
  const progress = useDraftProgress(draft);
  return (
    <View style={styles.card}>
      <DraftTile draft={draft} />
      {progress ? (
        <View style={styles.progress}>
          <AppText variant="label" color="secondaryText">
            {progress.label}
          </AppText>
          {progress.fraction === undefined ? (
            <ActivityIndicator color={colors.accentText} />
          ) : (
            <ProgressBar
              accessibilityLabel={progress.label}
              fraction={progress.fraction}
              style={styles.bar}
            />
          )}
        </View>
      ) : (
        <DraftSummary draft={draft} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // As tall as the summary that replaces it, so that the grid does not shift.
  progress: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
});
