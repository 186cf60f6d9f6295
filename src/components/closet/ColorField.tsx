import { useField } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COLORS } from '../../domain/itemForm';
import { COLOR_LABELS } from '../../domain/options';
import { spacing } from '../../styles/metrics';
import { Chip } from '../common/Chip';
import { ChipField } from '../common/ChipField';
import { FormField } from '../common/FormField';
import { COLOR_OPTIONS } from './chipOptions';
import type { ItemForm } from './useItemForm';

type Props = { form: ItemForm };

/** Shows the item's colours, and all sixteen only when the user has to choose or asks to. */
export function ColorField({ form }: Props): ReactElement {
  const field = useField({ form, name: 'colors' });
  const [isExpanded, setIsExpanded] = useState(false);
  const { value, meta } = field.state;

  if (isExpanded || meta.isDirty || value.length === 0) {
    return (
      <ChipField field={field} label="Colours" options={COLOR_OPTIONS} maxCount={MAX_COLORS} />
    );
  }
  return (
    <FormField label="Colours">
      <View style={styles.chips}>
        {value.map((color) => (
          <Chip
            key={color}
            isSelected
            role="checkbox"
            label={COLOR_LABELS[color]}
            swatch={color}
            onPress={() => field.handleChange(value.filter((other) => other !== color))}
          />
        ))}
        <Chip label="More colours" icon="plus" onPress={() => setIsExpanded(true)} />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
