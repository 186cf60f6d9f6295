import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  canRetryDraft,
  getDraftValues,
  getSuggestion,
  isDraftReady,
  type ItemDraft,
} from '../../domain/itemDraft';
import { useImportQueue } from '../../stores/importHooks';
import { spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { CATEGORY_OPTIONS, COLOR_OPTIONS } from '../closet/chipOptions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { DraftSummary } from './DraftSummary';
import { DraftTile } from './DraftTile';
import { describeDraftProblem } from './importText';

type Props = { draft: ItemDraft };

function describeNextStep(draft: ItemDraft): string | null {
  const { category, colors } = getDraftValues(draft);
  if (draft.stage === 'failed' || category === null) {
    return describeDraftProblem(draft);
  }
  if (colors.length === 0) {
    return 'Choose a colour';
  }
  return isDraftReady(draft) ? null : 'Tap the photo to check its details';
}

/** A draft that needs the user, with chips for whatever the suggestion left out. */
export const UncertainDraftRow = memo(function UncertainDraftRow({ draft }: Props): ReactElement {
  const styles = useStyles();
  const { editDraft, retryDraft } = useImportQueue();
  const { category, colors } = getDraftValues(draft);
  const isFailed = draft.stage === 'failed';
  const needsColor = category !== null && (!getSuggestion(draft)?.colors.length || !colors.length);
  const problem = describeNextStep(draft);

  return (
    <View style={styles.row}>
      <View style={styles.overview}>
        <DraftTile draft={draft} style={styles.tile} />
        <View style={styles.text}>
          {problem && (
            <AppText variant="label" color={isFailed ? 'destructive' : 'accentText'}>
              {problem}
            </AppText>
          )}
          {!isFailed && <DraftSummary draft={draft} />}
          {canRetryDraft(draft) && (
            <Button
              label="Retry"
              icon="refresh"
              variant="secondary"
              size="small"
              onPress={() => retryDraft(draft.id)}
              style={styles.retryButton}
            />
          )}
        </View>
      </View>
      {!isFailed && (
        <ChipGroup
          accessibilityLabel="Category"
          layout="wrap"
          variant="category"
          options={CATEGORY_OPTIONS}
          selected={category}
          onPress={(value) => editDraft(draft.id, { category: value })}
        />
      )}
      {!isFailed && needsColor && (
        <View style={styles.colors}>
          <ChipGroup
            accessibilityLabel="Colour"
            options={COLOR_OPTIONS}
            selected={colors[0] ?? null}
            onPress={(color) => editDraft(draft.id, { colors: [color] })}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 132 },
  text: { flex: 1, gap: spacing.xs },
  retryButton: { alignSelf: 'flex-start' },
  colors: { marginHorizontal: -spacing.gutter },
}));
