import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Illustration, type IllustrationName } from '../common/Illustration';

type Props = { illustration?: IllustrationName; title: string; message: string };

export function PageIntroduction({ illustration, title, message }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.introduction}>
      {illustration && !isShortScreen && <Illustration name={illustration} height={height * 0.2} />}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
