import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDraftValues, type ItemDraft } from '../../domain/itemDraft';
import { isWaterproofRelevant } from '../../domain/itemForm';
import { CATEGORY_LABELS, COLOR_LABELS } from '../../domain/options';
import { useImportQueue } from '../../stores/importHooks';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { getDraftName } from './importText';

type Props = { draft: ItemDraft };

/** A draft's name, category and colours, and the waterproof switch where it matters. */
export function DraftSummary({ draft }: Props): ReactElement {
  const { editDraft } = useImportQueue();
  const { category, colors, waterproof } = getDraftValues(draft);
  const details = [
    category && CATEGORY_LABELS[category].singular,
    colors.map((color) => COLOR_LABELS[color]).join(', '),
  ];

  return (
    <View style={styles.summary}>
      <AppText variant="labelBold" numberOfLines={1}>
        {getDraftName(draft)}
      </AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {details.filter(Boolean).join(' · ') || 'No tags yet'}
      </AppText>
      {isWaterproofRelevant(category) && (
        <Chip
          role="checkbox"
          label="Waterproof"
          icon={waterproof ? 'checkbox-marked' : 'checkbox-blank-outline'}
          isSelected={waterproof}
          onPress={() => editDraft(draft.id, { waterproof: !waterproof })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'flex-start' } });
