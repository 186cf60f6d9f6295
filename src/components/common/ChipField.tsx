import type { AnyFieldApi } from '@tanstack/react-form';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';

import { showToast } from '../../stores/toastStore';
import type { ChipProps } from './Chip';
import { ChipGroup, type ChipOption } from './ChipGroup';
import { FormField } from './FormField';

type Props = {
  /** An array value allows several choices. */
  field: AnyFieldApi;
  label: string;
  options: readonly ChipOption<string | number>[];
  hint?: string;
  maxCount?: number;
  variant?: ChipProps['variant'];
};

/** Wrapping chips bound to a form field. */
export function ChipField({ field, label, hint, maxCount, ...props }: Props): ReactElement {
  const { value, meta } = field.state;

  function handlePress(option: string | number): void {
    const nextValue = Array.isArray(value) ? xor(value, [option]) : option;
    if (maxCount && Array.isArray(nextValue) && nextValue.length > maxCount) {
      showToast(`You can choose up to ${maxCount}. Remove one first.`);
    } else {
      field.handleChange(nextValue);
    }
  }

  return (
    <FormField label={label} hint={hint} error={meta.errors[0]?.message}>
      <ChipGroup
        {...props}
        accessibilityLabel={label}
        layout="wrap"
        selected={value}
        onPress={handlePress}
      />
    </FormField>
  );
}
