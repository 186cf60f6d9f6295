import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemDraft } from '../../domain/itemDraft';
import { spacing } from '../../styles/metrics';
import { DraftSummary } from './DraftSummary';
import { DraftTile } from './DraftTile';

type Props = { draft: ItemDraft };

/** The grid cell of a draft that is still in progress, or ready to save. */
export const DraftCard = memo(function DraftCard({ draft }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <DraftTile draft={draft} />
      <DraftSummary draft={draft} />
    </View>
  );
});

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
