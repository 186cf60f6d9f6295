import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { useProfile } from '../../stores/sessionStore';
import { BodyPhotoPicker } from '../account/BodyPhotoPicker';
import { PageIntroduction } from '../account/PageIntroduction';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ScreenContent } from '../common/ScreenContent';

type Props = { isSaving: boolean; error: Error | null; onFinish: () => void };

export function BodyPhotoStep({ isSaving, error, onFinish }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const hasPhoto = useProfile().body_photo_url !== null;
  return (
    <ScreenContent
      footer={
        <Button
          label={hasPhoto ? 'Finish' : 'Finish without a photo'}
          isLoading={isSaving}
          onPress={onFinish}
        />
      }
    >
      <PageIntroduction
        title="See outfits on you"
        message="Add a full-length photo to try clothes on without changing. It’s optional and stays private."
      />
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <BodyPhotoPicker style={{ height: height * 0.42, alignSelf: 'center' }} />
    </ScreenContent>
  );
}
