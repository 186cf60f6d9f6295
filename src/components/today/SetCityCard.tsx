import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

type Props = { onLocated: () => void };

export function SetCityCard({ onLocated }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { location } = useServices();
  const showPermissionPrompt = usePermissionPrompt();
  const isDeviceMode = useProfile().location_mode === 'device';

  async function locateDevice(): Promise<void> {
    if (!(await location.requestPermission())) {
      await showPermissionPrompt('location');
    } else if (await location.getCoordinates()) {
      onLocated();
    } else {
      showToast('We couldn’t find your location. Choose a city instead.');
    }
  }

  return (
    <View style={styles.card}>
      <EmptyState
        illustration="location"
        title="Set your city"
        message="Outfits are picked for the weather where you are."
        action={{
          label: 'Choose a city',
          icon: 'magnify',
          onPress: () => navigation.navigate('CitySearch'),
        }}
      />
      {isDeviceMode && <Button label="Use my location" variant="text" onPress={locateDevice} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    marginTop: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
