import { useField } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { isWaterproofRelevant, MAX_NAME_LENGTH } from '../../domain/itemForm';
import { WARMTH_OPTIONS } from '../../domain/options';
import { ChipField } from '../common/ChipField';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';
import { CATEGORY_OPTIONS, SEASON_OPTIONS } from './chipOptions';
import { ColorField } from './ColorField';
import { PurchaseFields } from './PurchaseFields';
import { StyleTagFields } from './StyleTagFields';
import type { ItemForm } from './useItemForm';

type Props = { form: ItemForm };

export function ItemFormFields({ form }: Props): ReactElement {
  const categoryField = useField({ form, name: 'category' });
  const waterproofField = useField({ form, name: 'waterproof' });
  const isWaterproofProminent = isWaterproofRelevant(categoryField.state.value);

  const waterproofSwitch = (
    <ListGroup>
      <SwitchRow
        label="Waterproof"
        description={isWaterproofProminent ? 'We’ll pick it when it rains' : undefined}
        icon="water-outline"
        value={waterproofField.state.value}
        onChange={waterproofField.handleChange}
      />
    </ListGroup>
  );

  return (
    <>
      <form.Field name="name">
        {(field) => (
          <FormTextField
            field={field}
            label="Name"
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
          />
        )}
      </form.Field>
      <ChipField
        field={categoryField}
        label="Category"
        variant="category"
        options={CATEGORY_OPTIONS}
      />
      {isWaterproofProminent && waterproofSwitch}
      <ColorField form={form} />
      <form.Field name="warmth">
        {(field) => (
          <ChipField
            field={field}
            label="Warmth"
            options={WARMTH_OPTIONS}
            hint={field.state.value === null ? 'Medium, unless you choose.' : undefined}
          />
        )}
      </form.Field>
      <form.Field name="seasons">
        {(field) => <ChipField field={field} label="Seasons" options={SEASON_OPTIONS} />}
      </form.Field>
      <StyleTagFields form={form} />
      {!isWaterproofProminent && waterproofSwitch}
      <PurchaseFields form={form} />
    </>
  );
}
