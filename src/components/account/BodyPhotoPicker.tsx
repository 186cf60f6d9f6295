import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getMediaSource } from '../../api/client';
import { useProfile } from '../../stores/sessionStore';
import { CARD_ASPECT_RATIO, radii, spacing } from '../../styles/metrics';
import { createStyles, useColors } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ProfilePhotoEditor } from './ProfilePhotoEditor';

type Props = { style?: StyleProp<ViewStyle> };

/** A 3:4 card that shows the body photo, and adds, replaces or removes it. */
export function BodyPhotoPicker({ style }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { body_photo_url: photoUrl } = useProfile();
  return (
    <ProfilePhotoEditor purpose="body">
      {({ open, isSaving }) => (
        <Touchable
          accessibilityLabel={photoUrl ? 'Change your photo' : 'Add your photo'}
          aria-busy={isSaving}
          onPress={isSaving ? undefined : open}
          style={[styles.card, style]}
        >
          {photoUrl ? (
            <>
              <Image
                source={getMediaSource(photoUrl)}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
              <View style={styles.editBadge}>
                <Icon name="pencil-outline" size={18} />
              </View>
            </>
          ) : (
            <>
              <View style={styles.addBadge}>
                <Icon name="camera-plus-outline" />
              </View>
              <AppText variant="label" color="secondaryText" isCentered>
                Add your photo
              </AppText>
            </>
          )}
          {isSaving && (
            <View style={styles.scrim}>
              <ActivityIndicator size="large" color={colors.onScrim} />
            </View>
          )}
        </Touchable>
      )}
    </ProfilePhotoEditor>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  addBadge: { padding: spacing.md, borderRadius: radii.circle, backgroundColor: colors.accentTint },
  editBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.circle,
    backgroundColor: colors.background,
  },
  scrim: { ...StyleSheet.absoluteFill, justifyContent: 'center', backgroundColor: colors.scrim },
}));
