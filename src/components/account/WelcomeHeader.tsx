import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Illustration } from '../common/Illustration';

/** The height that the wordmark and the sign-in form need together. */
const FORM_HEIGHT = 660;

export function WelcomeHeader(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <Illustration name="welcome" height={Math.min(Math.max(height - FORM_HEIGHT, 72), 240)} />
      <AppText role="heading" variant="display" isCentered>
        Wearcast
      </AppText>
      <AppText color="secondaryText" isCentered>
        Your own clothes, picked for today’s weather.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs } });
