import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMediaSource } from '../../api/client';
import type { Fitting } from '../../api/generated';
import { useItemList } from '../../hooks/useItemList';
import { refetchActiveFittings } from '../../queries/fittings';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ScreenContent } from '../common/ScreenContent';
import { SegmentedControl } from '../common/SegmentedControl';
import { ComparisonSlider } from './ComparisonSlider';
import { FittingFrame } from './FittingFrame';
import { FittingItemRow } from './FittingItemRow';
import { ImageLabel } from './ImageLabel';
import { RepeatFittingButton } from './RepeatFittingButton';
import { useImageLoad } from './useImageLoad';
import { useShareView } from './useShareView';

const VIEW_MODES = [
  { value: 'before', label: 'Before' },
  { value: 'compare', label: 'Compare' },
  { value: 'after', label: 'After' },
] as const;

type Props = { fitting: Fitting; resultUrl: string; onRegenerated: (fitting: Fitting) => void };

export function CompletedFitting({ fitting, resultUrl, onRegenerated }: Props): ReactElement {
  const navigation = useNavigation();
  const items = useItemList(fitting.item_ids);
  const resultRef = useRef<View>(null);
  const { shareView, isSharing } = useShareView(resultRef);
  const result = useImageLoad(refetchActiveFittings);
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]['value']>('after');
  const beforeSource = fitting.body_photo_url ? getMediaSource(fitting.body_photo_url) : null;

  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Share"
        icon="export-variant"
        variant="secondary"
        isDisabled={!result.isLoaded}
        isLoading={isSharing}
        onPress={shareView}
        style={styles.button}
      />
      <Button
        label="Post"
        icon="compass-outline"
        onPress={() => navigation.navigate('CreatePost', { fittingId: fitting.id })}
        style={styles.button}
      />
    </View>
  );

  return (
    <ScreenContent footer={footer} contentContainerStyle={styles.content}>
      {result.hasFailed && (
        <Banner
          tone="error"
          message="We couldn’t load the picture."
          action={{ label: 'Retry', onPress: result.retry }}
        />
      )}
      <FittingFrame aspectRatio={result.aspectRatio}>
        {/* The "before" layers are outside this view, so that sharing never includes them. */}
        <View ref={resultRef} collapsable={false} style={StyleSheet.absoluteFill}>
          <Image
            key={result.attemptCount}
            accessible
            accessibilityLabel="Try-on result"
            source={getMediaSource(resultUrl)}
            style={StyleSheet.absoluteFill}
            {...result.handlers}
          />
          <ImageLabel text="AI try-on" style={styles.label} />
        </View>
        {beforeSource && viewMode === 'before' && (
          <Image
            accessible
            accessibilityLabel="Your photo"
            source={beforeSource}
            style={StyleSheet.absoluteFill}
          />
        )}
        {beforeSource && viewMode === 'compare' && <ComparisonSlider beforeSource={beforeSource} />}
      </FittingFrame>
      {beforeSource && (
        <SegmentedControl
          accessibilityLabel="Picture"
          options={VIEW_MODES}
          value={viewMode}
          onChange={setViewMode}
        />
      )}
      <RepeatFittingButton fitting={fitting} onStarted={onRegenerated} />
      <FittingItemRow items={items} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  label: { right: spacing.sm, bottom: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
