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

/** Tracks the loading of one image. `retry` calls `renewUrl`, since a signed URL can have expired. */
export function useImageLoad(renewUrl: () => void): ImageLoad {
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  return {
    isLoaded: aspectRatio !== undefined,
    hasFailed,
    aspectRatio,
    attemptCount,
    retry() {
      renewUrl();
      setHasFailed(false);
      setAttemptCount(attemptCount + 1);
    },
    handlers: {
      onLoad({ source }) {
        setHasFailed(false);
        // Only the first load counts: a resized view reloads a rescaled image with a rounded ratio.
        setAspectRatio((ratio) => ratio ?? source.width / source.height);
      },
      onError: () => setHasFailed(true),
    },
  };
}
