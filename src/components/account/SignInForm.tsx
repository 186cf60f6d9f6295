import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { emailSchema, enteredPasswordSchema } from '../../domain/accountFields';
import { useSendMail, useSignIn } from '../../queries/auth';
import { useSessionStore } from '../../stores/sessionStore';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

export function SignInForm(): ReactElement {
  const navigation = useNavigation();
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const passwordRef = useRef<TextInput>(null);
  const signIn = useSignIn();
  const sendMail = useSendMail();
  const error = signIn.error ?? sendMail.error;

  const form = useForm({
    defaultValues: { email: expiredEmail ?? '', password: '' },
    validationLogic: revalidateLogic(),
    onSubmit({ value }) {
      sendMail.reset();
      signIn.mutate({ email: emailSchema.parse(value.email), password: value.password });
    },
  });

  async function requestLink(intent: 'signIn' | 'resetPassword'): Promise<void> {
    if ((await form.validateField('email', 'submit')).length > 0) {
      return;
    }
    const email = emailSchema.parse(form.getFieldValue('email'));
    signIn.reset();
    sendMail.mutate(
      { intent, email },
      { onSuccess: () => navigation.navigate('VerifyEmail', { email }) },
    );
  }

  const pendingIntent = sendMail.isPending ? sendMail.variables.intent : null;
  return (
    <View style={styles.form}>
      {expiredEmail && <Banner message="Please sign in again. Your changes are kept." />}
      <form.Field name="email" validators={{ onSubmit: emailSchema }}>
        {(field) => (
          <EmailField field={field} onSubmitEditing={() => passwordRef.current?.focus()} />
        )}
      </form.Field>
      <form.Field name="password" validators={{ onDynamic: enteredPasswordSchema }}>
        {(field) => (
          <PasswordField
            ref={passwordRef}
            field={field}
            label="Password"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Button label="Sign in" isLoading={signIn.isPending} onPress={form.handleSubmit} />
      <Button
        label="Email me a link"
        variant="secondary"
        icon="email-outline"
        isLoading={pendingIntent === 'signIn'}
        onPress={() => requestLink('signIn')}
      />
      <View style={styles.links}>
        <Button
          label="Forgot password?"
          variant="text"
          size="small"
          isLoading={pendingIntent === 'resetPassword'}
          onPress={() => requestLink('resetPassword')}
        />
        <Button
          label="Create account"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('SignUp', { email: form.getFieldValue('email') })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
