import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ClosetProvider } from '../stores/closetProvider';
import { ImportProvider } from '../stores/importProvider';
import { useSessionStore } from '../stores/sessionStore';
import { useColors, useIsDarkTheme } from '../styles/theme';
import { linking } from './linking';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

type Props = { onReady: () => void };

export function RootNavigator({ onReady }: Props): ReactElement {
  const colors = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const userId = useSessionStore((state) => state.session?.profile.id);

  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.background,
      card: colors.background,
      border: colors.divider,
    },
  };
  return (
    <NavigationContainer theme={theme} linking={linking} onReady={onReady}>
      {userId ? (
        <ClosetProvider key={userId} userId={userId}>
          <ImportProvider>
            <SignedInNavigator />
          </ImportProvider>
        </ClosetProvider>
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
