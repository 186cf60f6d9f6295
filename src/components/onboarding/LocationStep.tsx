import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useUpdateProfile } from '../../queries/profile';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../stores/sessionStore';
import { PageIntroduction } from '../account/PageIntroduction';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScreenContent } from '../common/ScreenContent';

type Props = { onNext: () => void };

export function LocationStep({ onNext }: Props): ReactElement {
  const navigation = useNavigation();
  const { location, dialogs } = useServices();
  const { city_name: cityName } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isDenied, setIsDenied] = useState(false);

  async function enableDeviceLocation(): Promise<void> {
    if (await location.requestPermission()) {
      updateProfile.mutate({ location_mode: 'device' }, { onSuccess: onNext });
    } else {
      setIsDenied(true);
    }
  }

  const openCitySearch = (): void => navigation.navigate('CitySearch');
  const footer = (
    <>
      <Button
        label="Use my location"
        icon="crosshairs-gps"
        variant={cityName || isDenied ? 'secondary' : 'primary'}
        isLoading={updateProfile.isPending}
        onPress={enableDeviceLocation}
      />
      {cityName ? (
        <Button label="Continue" onPress={onNext} />
      ) : (
        <Button
          label="Choose a city"
          variant={isDenied ? 'primary' : 'secondary'}
          onPress={openCitySearch}
        />
      )}
    </>
  );

  return (
    <ScreenContent footer={footer}>
      <PageIntroduction
        illustration="location"
        title="Where’s your weather?"
        message="Outfits follow the forecast where you are. Nobody else sees your location."
      />
      {cityName && (
        <ListGroup>
          <ListRow
            icon="map-marker-outline"
            label={cityName}
            value="Change"
            onPress={openCitySearch}
          />
        </ListGroup>
      )}
      {isDenied && !cityName && (
        <Banner
          message="Location access is off. Choose a city instead."
          action={{ label: 'Open Settings', onPress: dialogs.openSystemSettings }}
        />
      )}
      {updateProfile.error && (
        <Banner tone="error" message={getErrorMessage(updateProfile.error)} />
      )}
    </ScreenContent>
  );
}
