import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { formatCount } from '../../domain/text';
import { useItems, useOutfits } from '../../stores/closetHooks';
import { useProfile } from '../../stores/sessionStore';
import { radii, spacing } from '../../styles/metrics';
import { createStyles, useColors } from '../../styles/theme';
import { ProfilePhotoEditor } from '../account/ProfilePhotoEditor';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function ProfileSummary(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const profile = useProfile();
  const itemCount = useItems().filter((item) => item.status === 'active').length;
  const outfitCount = useOutfits().length;
  return (
    <View style={styles.summary}>
      <ProfilePhotoEditor purpose="avatar">
        {({ open, isSaving }) => (
          <Touchable accessibilityLabel="Change profile picture" onPress={open}>
            <Avatar profile={profile} size={76} />
            <View style={styles.badge}>
              {isSaving ? (
                <ActivityIndicator color={colors.onAccent} />
              ) : (
                <Icon name="camera-outline" size={16} color="onAccent" />
              )}
            </View>
          </Touchable>
        )}
      </ProfilePhotoEditor>
      <View style={styles.names}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {profile.display_name}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {formatCount(itemCount, 'item')} · {formatCount(outfitCount, 'outfit')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1 },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
