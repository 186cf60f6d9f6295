import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMediaSource } from '../../api/client';
import type { Profile } from '../../api/generated';
import { radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from './AppText';

type Props = { profile: Pick<Profile, 'display_name' | 'email' | 'avatar_url'>; size: number };

export function Avatar({ profile, size }: Props): ReactElement {
  const styles = useStyles();
  // Destructuring iterates by code point, so an emoji is not split.
  const [initial] = (profile.display_name ?? profile.email).toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant="bodyBold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </AppText>
      {profile.avatar_url && (
        <Image source={getMediaSource(profile.avatar_url)} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.circle,
    backgroundColor: colors.accentTint,
  },
}));
