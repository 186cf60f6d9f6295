import type { ImageProps } from 'expo-image';
import { useState } from 'react';

type ImageLoad = {
  isLoaded: boolean;
  hasFailed: boolean;
  /** Width divided by height, once the image has loaded. */
  aspectRatio: number | undefined;
  /** The `key` of the image, which loads again when `retry` changes it. */
  attemptCount: number;
  retry: () => void;
  handlers: Pick<ImageProps, 'onLoad' | 'onError'>;
};

/** Tracks the loading of one image. */
export function useImageLoad(): ImageLoad {
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  return {
    isLoaded: aspectRatio !== undefined,
    hasFailed,
    aspectRatio,
    attemptCount,
    retry() {
      setHasFailed(false);
      setAttemptCount(attemptCount + 1);
    },
    handlers: {
      // Only the first load counts: a resized view reloads a rescaled image, whose ratio is rounded.
      onLoad: ({ source }) => setAspectRatio((ratio) => ratio ?? source.width / source.height),
      onError: () => setHasFailed(true),
    },
  };
}
