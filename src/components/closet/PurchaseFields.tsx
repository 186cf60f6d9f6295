import { useField } from '@tanstack/react-form';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { suggestBrands } from '../../domain/closetCounts';
import { MAX_BRAND_LENGTH } from '../../domain/itemForm';
import { useItems } from '../../stores/closetHooks';
import { useProfile } from '../../stores/sessionStore';
import { spacing } from '../../styles/metrics';
import { Chip } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';
import { Section } from '../common/Section';
import { PurchaseDateField } from './PurchaseDateField';
import type { ItemForm } from './useItemForm';

type Props = { form: ItemForm };

export function PurchaseFields({ form }: Props): ReactElement {
  const { currency } = useProfile();
  const brandField = useField({ form, name: 'brand' });
  const brands = suggestBrands(useItems(), brandField.state.value);
  const priceInput = useRef<TextInput>(null);

  return (
    <Section title="Purchase" description="Optional. A price gives you the cost per wear.">
      <View>
        <FormTextField
          field={brandField}
          label="Brand"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_BRAND_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => priceInput.current?.focus()}
        />
        <View style={styles.brands}>
          {brands.map((brand) => (
            <Chip key={brand} label={brand} onPress={() => brandField.handleChange(brand)} />
          ))}
        </View>
      </View>
      <form.Field name="price">
        {(field) => (
          <FormTextField
            ref={priceInput}
            field={field}
            label={`Price (${currency})`}
            inputMode="decimal"
            returnKeyType="done"
          />
        )}
      </form.Field>
      <form.Field name="purchased_on">
        {(field) => (
          <PurchaseDateField
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    </Section>
  );
}

const styles = StyleSheet.create({
  brands: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
