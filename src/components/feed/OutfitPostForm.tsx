import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countStyleTags } from '../../domain/closetCounts';
import { SUGGESTED_STYLE_TAGS } from '../../domain/options';
import { useItemList } from '../../hooks/useItemList';
import { useServices } from '../../services/ServicesContext';
import { useOutfit } from '../../stores/closetHooks';
import { lightColors } from '../../styles/colors';
import { EmptyState } from '../common/EmptyState';
import { OutfitCollage } from '../outfit/OutfitCollage';
import { PostForm } from './PostForm';

const INITIAL_TAG_COUNT = 2;

type Props = { outfitId: string };

export function OutfitPostForm({ outfitId }: Props): ReactElement {
  const { sharing } = useServices();
  const outfit = useOutfit(outfitId);
  const items = useItemList(outfit?.item_ids ?? []);
  const collageRef = useRef<View>(null);
  // A tag of the user's own may be private, so only the standard ones are preselected.
  const [initialTags] = useState(() =>
    countStyleTags(items)
      .map(({ value }) => value)
      .filter((tag) => SUGGESTED_STYLE_TAGS.some((suggestedTag) => suggestedTag === tag))
      .slice(0, INITIAL_TAG_COUNT),
  );

  if (!outfit) {
    return <EmptyState illustration="outfits" title="This outfit has been deleted" />;
  }
  return (
    <PostForm
      source={{ captureImage: () => sharing.captureView(collageRef) }}
      initialTags={initialTags}
    >
      <View ref={collageRef} collapsable={false}>
        <OutfitCollage
          items={items}
          layout={outfit.layout}
          imageSize="full"
          style={styles.collage}
        />
      </View>
    </PostForm>
  );
}

const styles = StyleSheet.create({
  // The posted image has square corners and looks the same whatever the author's theme.
  collage: { borderRadius: 0, backgroundColor: lightColors.garmentTile },
});
