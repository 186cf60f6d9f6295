import { useField } from '@tanstack/react-form';
import { union } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { countStyleTags } from '../../domain/closetCounts';
import { SUGGESTED_STYLE_TAGS } from '../../domain/options';
import { MAX_STYLE_TAG_LENGTH, MAX_STYLE_TAGS, normalizeStyleTags } from '../../domain/styleTags';
import { useItems } from '../../stores/closetHooks';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../styles/metrics';
import { ChipField } from '../common/ChipField';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { toStyleTagOption } from './chipOptions';
import type { ItemForm } from './useItemForm';

const MAX_CLOSET_TAG_SUGGESTIONS = 12;

type Props = { form: ItemForm };

/** The suggested tags and the closet's commonest ones, with a field for a new tag. */
export function StyleTagFields({ form }: Props): ReactElement {
  const tagsField = useField({ form, name: 'style_tags' });
  const newTagField = useField({ form, name: 'newStyleTag' });
  const items = useItems();
  const suggestedTags = useMemo(() => {
    const closetTags = countStyleTags(items).map(({ value }) => value);
    return union<string>(SUGGESTED_STYLE_TAGS, closetTags.slice(0, MAX_CLOSET_TAG_SUGGESTIONS));
  }, [items]);

  function addNewTag(): void {
    const tags = normalizeStyleTags([...tagsField.state.value, newTagField.state.value]);
    if (tags.length > MAX_STYLE_TAGS) {
      showToast(`You can choose up to ${MAX_STYLE_TAGS}. Remove one first.`);
      return;
    }
    tagsField.handleChange(tags);
    newTagField.handleChange('');
  }

  return (
    <View style={styles.fields}>
      <ChipField
        field={tagsField}
        label="Style"
        options={union(suggestedTags, tagsField.state.value).map(toStyleTagOption)}
        maxCount={MAX_STYLE_TAGS}
      />
      <FormTextField
        field={newTagField}
        label="Your own tag"
        placeholder="Holiday, date night…"
        autoCapitalize="none"
        maxLength={MAX_STYLE_TAG_LENGTH}
        returnKeyType="done"
        onSubmitEditing={addNewTag}
        accessory={
          newTagField.state.value !== '' && (
            <IconButton icon="plus" accessibilityLabel="Add tag" onPress={addNewTag} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
