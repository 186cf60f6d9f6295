import type { ReactElement } from 'react';

import { DisplayNameForm } from '../components/account/DisplayNameForm';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import type { StackScreenProps } from '../navigation/types';

export function EditNameScreen({ navigation }: StackScreenProps<'EditName'>): ReactElement {
  return (
    <Screen isModal>
      <NavigationHeader isModal title="Name" />
      <DisplayNameForm submitLabel="Save" onSaved={navigation.goBack} />
    </Screen>
  );
}
