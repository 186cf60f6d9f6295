import type { ReactElement } from 'react';

import { PageIntroduction } from '../components/account/PageIntroduction';
import { PasswordForm } from '../components/account/PasswordForm';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { finishPasswordReset } from '../stores/sessionStore';

export function ResetPasswordScreen(): ReactElement {
  return (
    <Screen>
      <NavigationHeader isModal onBack={finishPasswordReset} />
      <PasswordForm hasCurrentPasswordField={false} onSaved={finishPasswordReset}>
        <PageIntroduction
          illustration="done"
          title="Choose a new password"
          message="You’re signed in. Saving a new password signs out your other devices."
        />
      </PasswordForm>
    </Screen>
  );
}
