import type { ReactElement } from 'react';

import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { FittingPostForm } from '../components/feed/FittingPostForm';
import { OutfitPostForm } from '../components/feed/OutfitPostForm';
import type { StackScreenProps } from '../navigation/types';

export function CreatePostScreen({
  route: { params },
}: StackScreenProps<'CreatePost'>): ReactElement {
  return (
    <Screen isModal>
      <NavigationHeader isModal title="New post" />
      {'outfitId' in params ? (
        <OutfitPostForm outfitId={params.outfitId} />
      ) : (
        <FittingPostForm fittingId={params.fittingId} />
      )}
    </Screen>
  );
}
