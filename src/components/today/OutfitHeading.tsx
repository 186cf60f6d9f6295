import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

type Props = { icon: IconName; title: string };

export function OutfitHeading({ icon, title }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <Icon name={icon} size={22} color="accentText" />
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
