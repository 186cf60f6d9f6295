import type { ComponentProps, ReactElement } from 'react';

import { FormTextField } from '../common/FormTextField';

type Props = Omit<ComponentProps<typeof FormTextField>, 'label'>;

export function EmailField(props: Props): ReactElement {
  return (
    <FormTextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
