import type { AnyFieldApi } from '@tanstack/react-form';
import type { ComponentProps, ReactElement } from 'react';

import { TextField } from './TextField';

type Props = ComponentProps<typeof TextField> & { field: AnyFieldApi };

/** A TextField bound to a string field of a form that is validated by a zod schema. */
export function FormTextField({ field, ...props }: Props): ReactElement {
  return (
    <TextField
      value={field.state.value}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      error={field.state.meta.errors[0]?.message}
      {...props}
    />
  );
}
