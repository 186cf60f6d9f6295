import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getMediaSource } from '../../api/client';
import { useProfile } from '../../stores/sessionStore';
import { PickerCard } from '../common/PickerCard';
import { ProfilePhotoEditor } from './ProfilePhotoEditor';

type Props = { style?: StyleProp<ViewStyle> };

/** A 3:4 card that shows the body photo, and adds, replaces or removes it. */
export function BodyPhotoPicker({ style }: Props): ReactElement {
  const { body_photo_url: photoUrl } = useProfile();
  return (
    <ProfilePhotoEditor purpose="body">
      {({ open, isSaving }) => (
        <PickerCard
          label={photoUrl ? 'Change your photo' : 'Add your photo'}
          icon="camera-plus-outline"
          isBusy={isSaving}
          onPress={open}
          style={style}
        >
          {photoUrl && (
            <Image
              source={getMediaSource(photoUrl)}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
        </PickerCard>
      )}
    </ProfilePhotoEditor>
  );
}
