import type { ReactElement } from 'react';

import { PasswordForm } from '../components/account/PasswordForm';
import { AppText } from '../components/common/AppText';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import type { StackScreenProps } from '../navigation/types';

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  return (
    <Screen isModal>
      <NavigationHeader isModal title="Password" />
      <PasswordForm hasCurrentPasswordField onSaved={navigation.goBack}>
        <AppText color="secondaryText">Saving a new password signs out your other devices.</AppText>
      </PasswordForm>
    </Screen>
  );
}
