import { Image } from 'expo-image';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { getMediaSource } from '../api/client';
import type { ItemPlacement } from '../api/generated';
import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { ItemImageMeasurer } from '../components/fitting/ItemImageMeasurer';
import { useImageLoad } from '../components/fitting/useImageLoad';
import { useShareView } from '../components/fitting/useShareView';
import { CollageEditor } from '../components/outfit/CollageEditor';
import { buildOverlayLayout } from '../domain/overlayLayout';
import { useItemList } from '../hooks/useItemList';
import type { StackScreenProps } from '../navigation/types';
import { refetchProfile } from '../queries/profile';
import { useProfile } from '../stores/sessionStore';
import { spacing } from '../styles/metrics';

export function FittingOverlayScreen({ route }: StackScreenProps<'FittingOverlay'>): ReactElement {
  const items = useItemList(route.params.itemIds);
  const { body_photo_url: photoUrl } = useProfile();
  const photo = useImageLoad(refetchProfile);
  const canvasRef = useRef<View>(null);
  const { shareView, isSharing } = useShareView(canvasRef);
  const [aspectRatios, setAspectRatios] = useState<Record<string, number>>({});
  const [editedLayout, setEditedLayout] = useState<ItemPlacement[] | null>(null);
  const defaultLayout = useMemo(
    () => buildOverlayLayout(items, aspectRatios),
    [items, aspectRatios],
  );
  const storeAspectRatio = useCallback((itemId: string, aspectRatio: number) => {
    setAspectRatios((ratios) => ({ ...ratios, [itemId]: aspectRatio }));
  }, []);

  return (
    <Screen>
      <NavigationHeader isModal title="Quick preview" />
      <AppText
        variant="small"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.notice}
      >
        {items.every((item) => item.use_cutout)
          ? 'Your clothes, layered over your photo'
          : 'Pieces without a cutout start beside you'}
      </AppText>
      {photo.hasFailed && (
        <Banner
          tone="error"
          message="We couldn’t load your photo."
          action={{ label: 'Retry', onPress: photo.retry }}
          style={styles.notice}
        />
      )}
      <CollageEditor
        items={items}
        layout={editedLayout ?? defaultLayout}
        onChange={setEditedLayout}
        onReset={editedLayout ? () => setEditedLayout(null) : undefined}
        canvasRef={canvasRef}
        background={
          photoUrl && (
            <Image
              key={photo.attemptCount}
              source={getMediaSource(photoUrl)}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
              {...photo.handlers}
            />
          )
        }
      />
      <ScreenFooter>
        <Button
          label="Share"
          icon="export-variant"
          isDisabled={!photo.isLoaded}
          isLoading={isSharing}
          onPress={shareView}
        />
      </ScreenFooter>
      {items.map((item) => (
        <ItemImageMeasurer key={item.id} item={item} onMeasure={storeAspectRatio} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
