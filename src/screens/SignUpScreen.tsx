import { revalidateLogic, useForm } from '@tanstack/react-form';
import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { EmailField } from '../components/account/EmailField';
import { PageIntroduction } from '../components/account/PageIntroduction';
import { PasswordField } from '../components/account/PasswordField';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { emailSchema, newPasswordSchema } from '../domain/accountFields';
import type { StackScreenProps } from '../navigation/types';
import { useSendMail } from '../queries/auth';

export function SignUpScreen({ navigation, route }: StackScreenProps<'SignUp'>): ReactElement {
  const passwordRef = useRef<TextInput>(null);
  const sendMail = useSendMail();

  const form = useForm({
    defaultValues: { email: route.params.email, password: '' },
    validationLogic: revalidateLogic(),
    onSubmit({ value }) {
      const email = emailSchema.parse(value.email);
      sendMail.mutate(
        { intent: 'signUp', email, password: value.password },
        { onSuccess: () => navigation.navigate('VerifyEmail', { email }) },
      );
    },
  });

  return (
    <Screen>
      <NavigationHeader />
      <ScreenContent
        footer={
          <Button label="Continue" isLoading={sendMail.isPending} onPress={form.handleSubmit} />
        }
      >
        <PageIntroduction
          illustration="closet"
          title="Create your account"
          message="It keeps your closet safe, on any phone."
        />
        <form.Field name="email" validators={{ onDynamic: emailSchema }}>
          {(field) => (
            <EmailField field={field} onSubmitEditing={() => passwordRef.current?.focus()} />
          )}
        </form.Field>
        <form.Field name="password" validators={{ onDynamic: newPasswordSchema }}>
          {(field) => (
            <PasswordField
              ref={passwordRef}
              field={field}
              label="Password"
              isNewPassword
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.Field>
        {sendMail.error && <Banner tone="error" message={getErrorMessage(sendMail.error)} />}
      </ScreenContent>
    </Screen>
  );
}
