import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../stores/sessionStore';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  /** Actions before the avatar. */
  children?: ReactNode;
};

/** The header of a tab: its title, its actions and the avatar that opens Profile. */
export function TabHeader({ title, subtitle, children }: Props): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
      <Touchable
        accessibilityLabel="Profile"
        onPress={() => navigation.navigate('Profile')}
        style={styles.avatarButton}
      >
        <Avatar profile={profile} size={34} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md - 1,
  },
  titles: { flex: 1 },
  avatarButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
