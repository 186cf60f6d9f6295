import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Item } from '../../api/generated';
import { useProfile } from '../../stores/sessionStore';
import { Button } from '../common/Button';

type Props = { label: string; items: Item[] };

/** Offers the overlay while a fitting has no result. Renders nothing if an input is missing. */
export function QuickPreviewButton({ label, items }: Props): ReactElement | null {
  const navigation = useNavigation();
  const hasBodyPhoto = useProfile().body_photo_url !== null;
  if (!hasBodyPhoto || items.length === 0) {
    return null;
  }
  return (
    <Button
      label={label}
      variant="text"
      onPress={() => navigation.navigate('FittingOverlay', { itemIds: items.map(({ id }) => id) })}
    />
  );
}
