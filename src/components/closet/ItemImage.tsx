import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '../../api/generated';
import type { ItemPhoto } from '../../domain/itemFields';
import { useItemImageSource } from '../../stores/closetImages';
import { RoundedPhoto } from './RoundedPhoto';

type Props = { item: ItemPhoto & Pick<Item, 'id'>; size?: 'thumbnail' | 'full' };

/** Fills its parent and shows the whole garment. A photo without a cutout gets round corners. */
export function ItemImage({ item, size = 'thumbnail' }: Props): ReactElement {
  const source = useItemImageSource(item, size);
  const thumbnailSource = useItemImageSource(item, 'thumbnail');
  const imageProps = {
    source,
    // The downloaded thumbnail is shown while the full image loads, and offline.
    placeholder: size === 'full' ? thumbnailSource : undefined,
    placeholderContentFit: 'contain',
    contentFit: 'contain',
    recyclingKey: item.id,
    // The default decodes the file again each time a recycled cell shows it.
    cachePolicy: size === 'thumbnail' ? 'memory-disk' : 'disk',
    style: styles.fill,
  } as const;

  return item.use_cutout ? <Image {...imageProps} /> : <RoundedPhoto {...imageProps} />;
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
