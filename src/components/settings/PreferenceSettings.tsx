import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ProfileUpdate } from '../../api/generated';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { useUpdateProfile } from '../../queries/profile';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../stores/sessionStore';
import { showErrorToast } from '../../stores/toastStore';
import { TemperatureUnitPicker } from '../account/TemperatureUnitPicker';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { CurrencySheet } from './CurrencySheet';

const UNIT_PICKER_WIDTH = 112;

export function PreferenceSettings(): ReactElement {
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const { location } = useServices();
  const showPermissionPrompt = usePermissionPrompt();
  const updateProfile = useUpdateProfile();
  const [isCurrencySheetVisible, setIsCurrencySheetVisible] = useState(false);
  // A control shows its new value during the request, and reverts if the request fails.
  const profile = { ...useProfile(), ...(updateProfile.isPending && updateProfile.variables) };

  function savePreference(changes: ProfileUpdate): void {
    updateProfile.mutateAsync(changes).catch(showErrorToast);
  }

  async function changeLocationMode(isDeviceMode: boolean): Promise<void> {
    if (isDeviceMode && !(await location.requestPermission())) {
      await showPermissionPrompt('location');
    } else {
      savePreference({ location_mode: isDeviceMode ? 'device' : 'city' });
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="thermometer"
          label="Unit"
          accessory={
            <TemperatureUnitPicker
              value={profile.temp_unit}
              onChange={(unit) => savePreference({ temp_unit: unit })}
              style={{ width: UNIT_PICKER_WIDTH * clamp(fontScale, 1, 1.3) }}
            />
          }
        />
        <SwitchRow
          icon="crosshairs-gps"
          label="Use my location"
          value={profile.location_mode === 'device'}
          onChange={changeLocationMode}
        />
        <ListRow
          icon="map-marker-outline"
          label="City"
          value={profile.city_name ?? 'Not set'}
          onPress={() => navigation.navigate('CitySearch')}
        />
        <ListRow
          icon="cash"
          label="Currency"
          value={profile.currency}
          onPress={() => setIsCurrencySheetVisible(true)}
        />
      </ListGroup>
      <CurrencySheet
        isVisible={isCurrencySheetVisible}
        currency={profile.currency}
        onSelect={(currency) => savePreference({ currency })}
        onClose={() => setIsCurrencySheetVisible(false)}
      />
    </>
  );
}
