// Must be first: uuid reads crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDeviceServices } from '../src/services/device';
import { createBrowserServices } from './browser/services';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';

function startOnPhone(): void {
  // The API runs on the machine that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const services = createDeviceServices();
  registerRootComponent(() => (
    <App services={services} apiUrl={`http://${hostname}:${API_PORT}`} />
  ));
}

async function startInBrowser(): Promise<void> {
  // Browser tests set dev.apiUrl to the address of their own server.
  const apiUrl = localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  const services = await createBrowserServices(createDeviceServices());
  registerRootComponent(() => <App services={services} apiUrl={apiUrl} />);
}

if (Platform.OS === 'web') {
  void startInBrowser();
} else {
  startOnPhone();
}
