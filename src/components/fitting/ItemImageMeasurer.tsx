import { Image } from 'expo-image';
import { useEffect } from 'react';

import type { Item } from '../../api/generated';
import { useItemImageSource } from '../../stores/closetImages';

type Props = { item: Item; onMeasure: (itemId: string, aspectRatio: number) => void };

/** Reports the width divided by the height of an item's image. Pass a stable `onMeasure`. */
export function ItemImageMeasurer({ item, onMeasure }: Props): null {
  const source = useItemImageSource(item, 'thumbnail');

  useEffect(() => {
    if (source) {
      Image.loadAsync(source).then(
        ({ width, height }) => onMeasure(item.id, width / height),
        // An image that does not load is not drawn either, so its position does not matter.
        () => undefined,
      );
    }
  }, [item.id, source, onMeasure]);

  return null;
}
