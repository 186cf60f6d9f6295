import { revalidateLogic, useForm } from '@tanstack/react-form';
import { type ReactElement, type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { newPasswordSchema } from '../../domain/accountFields';
import { useChangePassword } from '../../queries/account';
import { showToast } from '../../stores/toastStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ScreenContent } from '../common/ScreenContent';
import { PasswordField } from './PasswordField';

type Props = {
  /** False just after signing in with a mailed link, which already proves ownership. */
  hasCurrentPasswordField: boolean;
  onSaved: () => void;
  /** Shown above the fields. */
  children: ReactNode;
};

export function PasswordForm({ hasCurrentPasswordField, onSaved, children }: Props): ReactElement {
  const newPasswordRef = useRef<TextInput>(null);
  const changePassword = useChangePassword();

  const form = useForm({
    defaultValues: { currentPassword: '', password: '' },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) =>
      changePassword.mutate(
        { password: value.password, current_password: value.currentPassword || null },
        {
          onSuccess() {
            showToast('Password saved');
            onSaved();
          },
        },
      ),
  });

  return (
    <ScreenContent
      footer={
        <Button
          label="Save password"
          isLoading={changePassword.isPending}
          onPress={form.handleSubmit}
        />
      }
    >
      {children}
      {hasCurrentPasswordField && (
        <form.Field name="currentPassword">
          {(field) => (
            <PasswordField
              field={field}
              label="Current password"
              hint="Don’t have one? Sign out and choose “Forgot password?”."
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => newPasswordRef.current?.focus()}
            />
          )}
        </form.Field>
      )}
      <form.Field name="password" validators={{ onDynamic: newPasswordSchema }}>
        {(field) => (
          <PasswordField
            ref={newPasswordRef}
            field={field}
            label="New password"
            isNewPassword
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      {changePassword.error && (
        <Banner tone="error" message={getErrorMessage(changePassword.error)} />
      )}
    </ScreenContent>
  );
}
