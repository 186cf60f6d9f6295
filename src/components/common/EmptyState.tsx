import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';

type Props = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
};

/** Fills and centres itself in its container, which should scroll at large font sizes. */
export function EmptyState({ illustration, title, message, action }: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Illustration name={illustration} height={Math.min(170, height * 0.19)} />
      <AppText role="heading" variant="section" isCentered style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" isCentered style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  text: { maxWidth: 310 },
  action: { minWidth: 180, marginTop: spacing.md },
});
