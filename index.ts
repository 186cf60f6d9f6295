// Must be first: uuid reads crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
}
const services = createDeviceServices(process.env.EXPO_PUBLIC_SENTRY_DSN);

registerRootComponent(() => createElement(App, { services, apiUrl }));
