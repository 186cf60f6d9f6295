import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { isNetworkError } from '../api/errors';
import { SignInForm } from '../components/account/SignInForm';
import { WelcomeHeader } from '../components/account/WelcomeHeader';
import { Banner } from '../components/common/Banner';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import type { StackScreenProps } from '../navigation/types';
import { useVerifyMail } from '../queries/auth';

export function SignInScreen({ route }: StackScreenProps<'SignIn'>): ReactElement {
  const token = route.params?.token;
  const { mutate: verifyLink, isPending, error } = useVerifyMail();

  useEffect(() => {
    if (token) {
      verifyLink({ token });
    }
  }, [token, verifyLink]);

  return (
    <Screen>
      <ScreenContent contentContainerStyle={styles.content}>
        <WelcomeHeader />
        {isPending && <Banner tone="accent" icon="email-check-outline" message="Signing you in…" />}
        {token && error && (
          <Banner
            tone="error"
            message={getErrorMessage(error)}
            action={
              isNetworkError(error)
                ? { label: 'Retry', onPress: () => verifyLink({ token }) }
                : undefined
            }
          />
        )}
        <SignInForm />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
