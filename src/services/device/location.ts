import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

import type { LocationService } from '../types';

const MAX_POSITION_AGE_MS = 10 * 60_000;
const POSITION_TIMEOUT_MS = 8_000;

async function getPosition(): Promise<Location.LocationObject> {
  return (
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const location: LocationService = {
  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  async getCoordinates() {
    if (!(await Location.getForegroundPermissionsAsync()).granted) {
      return null;
    }
    try {
      const { coords } = await withTimeout(getPosition, POSITION_TIMEOUT_MS);
      return { lat: coords.latitude, lon: coords.longitude };
    } catch {
      // Location services are switched off, or no position arrived within the timeout.
      return null;
    }
  },
};
