import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '../../domain/accountFields';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useUpdateProfile } from '../../queries/profile';
import { useProfile } from '../../stores/sessionStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { ScreenContent } from '../common/ScreenContent';

type Props = { submitLabel: string; onSaved: () => void; children?: ReactNode };

export function DisplayNameForm({ submitLabel, onSaved, children }: Props): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  const form = useForm({
    defaultValues: { name: profile.display_name ?? '' },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }): void =>
      updateProfile.mutate(
        { display_name: displayNameSchema.parse(value.name) },
        {
          onSuccess() {
            markSaved();
            onSaved();
          },
        },
      ),
  });
  const markSaved = useDiscardPrompt(useStore(form.store, (state) => !state.isDefaultValue));

  return (
    <ScreenContent
      footer={
        <Button
          label={submitLabel}
          isLoading={updateProfile.isPending}
          onPress={form.handleSubmit}
        />
      }
    >
      {children}
      <form.Field name="name" validators={{ onDynamic: displayNameSchema }}>
        {(field) => (
          <FormTextField
            field={field}
            label="Your name"
            autoComplete="given-name"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            returnKeyType="done"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      {updateProfile.error && (
        <Banner tone="error" message={getErrorMessage(updateProfile.error)} />
      )}
    </ScreenContent>
  );
}
