import type { ReactElement } from 'react';

import type { ItemPhoto } from '../../domain/itemFields';
import { IconButton } from '../common/IconButton';
import { PhotoButton } from './PhotoButton';

type Props = {
  photo: ItemPhoto | null;
  /** Shows only the icon, for a small frame. */
  isCompact?: boolean;
  onChange: (useCutout: boolean) => void;
};

const ACTIONS = {
  original: {
    label: 'Use original',
    accessibilityLabel: 'Use original photo',
    icon: 'image-outline',
  },
  cutout: { label: 'Use cutout', accessibilityLabel: 'Use cutout', icon: 'content-cut' },
} as const;

/** Switches between a photo and its cutout. Renders nothing if there is no cutout. */
export function CutoutButton({ photo, isCompact, onChange }: Props): ReactElement | null {
  if (!photo?.cutout_path) {
    return null;
  }
  const { label, ...action } = photo.use_cutout ? ACTIONS.original : ACTIONS.cutout;
  const onPress = (): void => onChange(!photo.use_cutout);
  return isCompact ? (
    <IconButton
      {...action}
      fill="background"
      onPress={onPress}
      style={{ position: 'absolute', right: 0, bottom: 0 }}
    />
  ) : (
    <PhotoButton {...action} label={label} onPress={onPress} />
  );
}
