import { type ReactElement, type ReactNode, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { type PhotoSource, usePhotoPicker } from '../../hooks/usePhotoPicker';
import { type ProfilePhotoPurpose, useSetProfilePhoto } from '../../queries/profile';
import { useProfile } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';

const TITLES: Record<ProfilePhotoPurpose, string> = {
  avatar: 'Profile picture',
  body: 'Your try-on photo',
};

type Props = {
  purpose: ProfilePhotoPurpose;
  /** Renders the control that opens the editor. */
  children: (editor: { open: () => void; isSaving: boolean }) => ReactNode;
};

/** Adds, replaces or removes the avatar or the body photo. */
export function ProfilePhotoEditor({ purpose, children }: Props): ReactElement {
  const profile = useProfile();
  const pickPhotos = usePhotoPicker();
  const setPhoto = useSetProfilePhoto(purpose);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function savePhoto(uri: string | null): void {
    // An upload can outlast the screen, and `mutate` drops its callbacks on unmount.
    setPhoto.mutateAsync(uri).catch((error: unknown) => {
      showToast(getErrorMessage(error), { label: 'Retry', onPress: () => savePhoto(uri) });
    });
  }

  async function choosePhoto(source: PhotoSource): Promise<void> {
    const [uri] = await pickPhotos(source);
    if (uri) {
      savePhoto(uri);
    }
  }

  const actions: SheetAction[] = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: () => choosePhoto('camera') },
    { label: 'Choose from Photos', icon: 'image-outline', onPress: () => choosePhoto('library') },
  ];
  if (purpose === 'avatar' ? profile.avatar_url : profile.body_photo_url) {
    actions.push({
      label: 'Remove photo',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => savePhoto(null),
    });
  }

  return (
    <>
      {children({ open: () => setIsSheetVisible(true), isSaving: setPhoto.isPending })}
      <ActionSheet
        isVisible={isSheetVisible}
        title={TITLES[purpose]}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
