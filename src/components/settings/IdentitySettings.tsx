import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfile } from '../../stores/sessionStore';
import { ProfilePhotoEditor } from '../account/ProfilePhotoEditor';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function IdentitySettings(): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const photoState = profile.body_photo_url ? 'Added' : 'Not set';
  return (
    <ListGroup>
      <ListRow
        icon="account-outline"
        label="Name"
        value={profile.display_name ?? undefined}
        onPress={() => navigation.navigate('EditName')}
      />
      <ProfilePhotoEditor purpose="body">
        {({ open, isSaving }) => (
          <ListRow
            icon="human"
            label="Try-on photo"
            value={isSaving ? 'Saving…' : photoState}
            onPress={open}
          />
        )}
      </ProfilePhotoEditor>
      <ListRow
        icon="lock-outline"
        label="Password"
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </ListGroup>
  );
}
