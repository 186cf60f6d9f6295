import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ToastHost } from './src/components/common/ToastHost';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { queryClient } from './src/queries/queryClient';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';

void SplashScreen.preventAutoHideAsync();

type Props = { services: Services; apiUrl: string };

export function App({ services, apiUrl }: Props): ReactElement | null {
  const isReady = useStartup(services, apiUrl);
  if (!isReady) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <ErrorBoundary
                onError={(error) => {
                  services.crashReports.reportError(error);
                  SplashScreen.hide();
                }}
              >
                <RootNavigator onReady={SplashScreen.hide} />
                <ToastHost />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
