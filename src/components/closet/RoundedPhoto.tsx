import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../styles/metrics';

const MIN_RATIO_CHANGE = 0.02;

/** Sizes a clipping frame to the photo, since a radius on the image would round its empty box. */
export function RoundedPhoto(props: ImageProps): ReactElement {
  const [box, setBox] = useState<{ width: number; height: number }>();
  const [aspectRatio, setAspectRatio] = useState<number>();

  // Android reloads a resized view and reports rounded dimensions, which would resize it again.
  function updateAspectRatio(ratio: number): void {
    if (!aspectRatio || Math.abs(ratio / aspectRatio - 1) > MIN_RATIO_CHANGE) {
      setAspectRatio(ratio);
    }
  }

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
        <Image
          contentFit="contain"
          style={styles.fill}
          {...props}
          onLoad={({ source }) => updateAspectRatio(source.width / source.height)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden', borderRadius: radii.tile / 2 },
});
