import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../api/generated';
import { useItemImageSource } from '../../stores/closetImages';
import { radii } from '../../styles/metrics';

type Props = { item: Item; size?: 'thumbnail' | 'full' };

/** Fills its parent and shows the whole garment. A photo without a cutout gets round corners. */
export function ItemImage({ item, size = 'thumbnail' }: Props): ReactElement {
  const source = useItemImageSource(item, size);
  const thumbnailSource = useItemImageSource(item, 'thumbnail');
  const imageProps = {
    source,
    // The downloaded thumbnail stands in for the full image while it loads, and offline.
    placeholder: size === 'full' ? thumbnailSource : undefined,
    placeholderContentFit: 'contain',
    contentFit: 'contain',
    recyclingKey: item.id,
    style: styles.fill,
  } as const;

  return item.use_cutout ? <Image {...imageProps} /> : <RoundedPhoto {...imageProps} />;
}

/** Sizes a clipping frame to the photo, since a radius on the image would round its empty box. */
function RoundedPhoto(props: React.ComponentProps<typeof Image>): ReactElement {
  const [box, setBox] = useState<{ width: number; height: number }>();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const frame = box &&
    aspectRatio && {
      width: Math.min(box.width, box.height * aspectRatio),
      height: Math.min(box.height, box.width / aspectRatio),
    };
  return (
    <View
      style={[styles.fill, styles.centered]}
      onLayout={(event) => setBox(event.nativeEvent.layout)}
    >
      <View style={[styles.frame, frame || styles.fill]}>
        <Image {...props} onLoad={({ source }) => setAspectRatio(source.width / source.height)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden', borderRadius: radii.tile / 2 },
});
