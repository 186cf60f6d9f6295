import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { PageIntroduction } from '../components/account/PageIntroduction';
import { Button } from '../components/common/Button';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { TextField } from '../components/common/TextField';
import { extractVerificationCode, VERIFICATION_CODE_LENGTH } from '../domain/accountFields';
import type { StackScreenProps } from '../navigation/types';
import { useResendMail, useVerifyMail } from '../queries/auth';
import { showErrorToast, showToast } from '../stores/toastStore';
import { spacing } from '../styles/metrics';
import { textStyles } from '../styles/typography';

export function VerifyEmailScreen({ route }: StackScreenProps<'VerifyEmail'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyMail = useVerifyMail();
  const resendMail = useResendMail(email);

  function changeCode(text: string): void {
    const nextCode = extractVerificationCode(text);
    setCode(nextCode);
    if (nextCode !== code && nextCode.length === VERIFICATION_CODE_LENGTH) {
      verifyMail.mutate({ email, code: nextCode });
    }
  }

  function resendCode(): void {
    resendMail.mutate(undefined, {
      onSuccess: () => showToast('We sent you a new email'),
      onError: showErrorToast,
    });
  }

  return (
    <Screen>
      <NavigationHeader />
      <ScreenContent
        footer={
          <Button
            label="Continue"
            isDisabled={code.length < VERIFICATION_CODE_LENGTH}
            isLoading={verifyMail.isPending}
            onPress={() => verifyMail.mutate({ email, code })}
          />
        }
      >
        <PageIntroduction
          illustration="mail"
          title="Check your email"
          message={`Open the link we sent to ${email}, or type its code. Both work for 15 minutes.`}
        />
        <TextField
          label="Six-digit code"
          value={code}
          onChangeText={changeCode}
          error={verifyMail.error ? getErrorMessage(verifyMail.error) : undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.code}
        />
        <Button
          label="Send a new email"
          variant="text"
          size="small"
          isLoading={resendMail.isPending}
          onPress={resendCode}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: textStyles.title.fontFamily,
    fontSize: textStyles.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
