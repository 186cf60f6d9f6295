import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AppText } from '../components/common/AppText';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { Section } from '../components/common/Section';
import { BlockedPeopleRow } from '../components/settings/BlockedPeopleRow';
import { ExportRow } from '../components/settings/ExportRow';
import { IdentitySettings } from '../components/settings/IdentitySettings';
import { PreferenceSettings } from '../components/settings/PreferenceSettings';
import { ReminderSettings } from '../components/settings/ReminderSettings';
import { SessionSettings } from '../components/settings/SessionSettings';
import type { StackScreenProps } from '../navigation/types';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  return (
    <Screen>
      <NavigationHeader title="Settings" />
      <ScreenContent>
        <Section title="Preferences">
          <PreferenceSettings />
          <ReminderSettings />
        </Section>
        <Section title="Account">
          <IdentitySettings />
        </Section>
        <Section title="Privacy and data">
          <ListGroup>
            <BlockedPeopleRow />
            <ExportRow />
            <ListRow
              icon="information-outline"
              label="Data credits"
              onPress={() => navigation.navigate('Credits')}
            />
          </ListGroup>
        </Section>
        <SessionSettings />
        <AppText variant="caption" color="secondaryText" isCentered>
          Wearcast {Constants.expoConfig?.version}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}
