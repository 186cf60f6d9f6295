import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { City } from '../api/generated';
import { CityResults } from '../components/account/CityResults';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { SearchField } from '../components/common/SearchField';
import type { StackScreenProps } from '../navigation/types';
import { useUpdateProfile } from '../queries/profile';
import { showErrorToast } from '../stores/toastStore';
import { spacing } from '../styles/metrics';

export function CitySearchScreen({ navigation }: StackScreenProps<'CitySearch'>): ReactElement {
  const [query, setQuery] = useState('');
  const updateProfile = useUpdateProfile();

  function saveCity({ name, lat, lon }: City): void {
    updateProfile.mutate(
      { location_mode: 'city', city_name: name, lat, lon },
      {
        onSuccess: () => navigation.goBack(),
        onError: showErrorToast,
      },
    );
  }

  return (
    <Screen isModal>
      <NavigationHeader isModal title="Your city" />
      <SearchField
        autoFocus
        label="Search cities"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ScreenContent>
        <CityResults query={query.trim()} onSelect={saveCity} />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.gutter } });
