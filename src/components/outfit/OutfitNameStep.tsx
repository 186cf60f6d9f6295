import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  MAX_NAME_LENGTH,
  MAX_OCCASION_LENGTH,
  occasionSchema,
  outfitNameSchema,
} from '../../domain/outfitForm';
import { suggestOutfitName } from '../../domain/outfitName';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { FormTextField } from '../common/FormTextField';
import { NavigationHeader } from '../common/NavigationHeader';
import { ScreenContent } from '../common/ScreenContent';
import { OutfitHero } from './OutfitHero';
import type { OutfitForm } from './useOutfitForm';

type Props = { title: string; outfitForm: OutfitForm; onBack: () => void };

export function OutfitNameStep({ title, outfitForm, onBack }: Props): ReactElement {
  const { form, values, items, itemsError, occasions } = outfitForm;
  return (
    <>
      <NavigationHeader title={title} onBack={onBack} />
      <ScreenContent
        footer={
          <Button
            label="Save outfit"
            isDisabled={itemsError !== null}
            onPress={form.handleSubmit}
          />
        }
      >
        {itemsError && <Banner tone="error" message={itemsError} />}
        <OutfitHero items={items} layout={values.layout} heightFraction={0.32} />
        <form.Field name="name" validators={{ onDynamic: outfitNameSchema }}>
          {(field) => (
            <FormTextField
              field={field}
              label="Name"
              placeholder={suggestOutfitName(items)}
              maxLength={MAX_NAME_LENGTH}
              returnKeyType="done"
            />
          )}
        </form.Field>
        <form.Field name="occasion" validators={{ onDynamic: occasionSchema }}>
          {(field) => (
            <View style={styles.occasion}>
              <FormTextField
                field={field}
                label="Occasion (optional)"
                placeholder="Pick one or type your own"
                maxLength={MAX_OCCASION_LENGTH}
                returnKeyType="done"
              />
              <View style={styles.suggestions}>
                <ChipGroup
                  accessibilityLabel="Suggested occasions"
                  options={occasions.map((value) => ({ value, label: value }))}
                  selected={field.state.value}
                  onPress={(value) => field.handleChange(value === field.state.value ? '' : value)}
                />
              </View>
            </View>
          )}
        </form.Field>
      </ScreenContent>
    </>
  );
}

const styles = StyleSheet.create({
  occasion: { gap: spacing.xs },
  suggestions: { marginHorizontal: -spacing.gutter },
});
