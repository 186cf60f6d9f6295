import { type ComponentProps, type ReactElement, useState } from 'react';

import { PASSWORD_HINT } from '../../domain/accountFields';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

type Props = ComponentProps<typeof FormTextField> & { isNewPassword?: boolean };

export function PasswordField({ isNewPassword, ...props }: Props): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      hint={isNewPassword ? PASSWORD_HINT : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="secondaryText"
          accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
