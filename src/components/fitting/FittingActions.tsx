import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getErrorCodeMessage } from '../../api/errorMessages';
import type { Item, Outfit } from '../../api/generated';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../stores/sessionStore';
import { spacing } from '../../styles/metrics';
import { textStyles } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { useStartFitting } from './useStartFitting';

/** Above this font scale, the labels do not fit side by side. */
const MAX_ROW_FONT_SCALE = 1.2;

type Props = {
  items: Item[];
  outfit: Outfit | undefined;
  isSavingPhoto: boolean;
  onAddPhoto: () => void;
  onChooseClothes: () => void;
};

/** Generate and Quick preview. While an input is missing, both open the picker for it. */
export function FittingActions(props: Props): ReactElement {
  const { items, outfit, isSavingPhoto, onAddPhoto, onChooseClothes } = props;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  const hasBodyPhoto = useProfile().body_photo_url !== null;
  const { startFitting, isStarting, isAvailable, isLimitReached, quotaText } = useStartFitting();
  const canGenerate = isAvailable && isOnline && !isLimitReached;
  const hasInputs = hasBodyPhoto && items.length > 0;
  const openMissingInput = hasBodyPhoto ? onChooseClothes : onAddPhoto;

  async function generateFitting(): Promise<void> {
    const fitting = await startFitting(items, outfit);
    if (fitting) {
      navigation.navigate('FittingResult', { fittingId: fitting.id });
    }
  }

  function openOverlay(): void {
    navigation.navigate('FittingOverlay', { itemIds: items.map(({ id }) => id) });
  }

  function renderStatus(): ReactElement {
    if (!isAvailable) {
      return <Banner message={getErrorCodeMessage('fitting_unavailable')} />;
    }
    if (!isOnline) {
      return <Banner icon="wifi-off" message="You’re offline. AI try-on needs a connection." />;
    }
    if (isLimitReached) {
      return <Banner tone="accent" icon="clock-outline" message={quotaText} />;
    }
    return (
      <AppText variant="small" color="secondaryText" isCentered style={styles.caption}>
        {hasBodyPhoto ? quotaText : 'Add a full-length photo of yourself to start'}
      </AppText>
    );
  }

  return (
    <View style={styles.actions}>
      <View style={[styles.buttons, !isStacked && styles.row]}>
        <Button
          label="Quick preview"
          variant={canGenerate ? 'secondary' : 'primary'}
          isLoading={isSavingPhoto && !canGenerate}
          onPress={hasInputs ? openOverlay : openMissingInput}
          style={styles.button}
        />
        {isAvailable && (
          <Button
            label="Generate"
            icon="creation"
            variant={canGenerate ? 'primary' : 'secondary'}
            isDisabled={!isOnline}
            isLoading={isStarting || (isSavingPhoto && canGenerate)}
            onPress={hasInputs || isLimitReached ? generateFitting : openMissingInput}
            style={styles.button}
          />
        )}
      </View>
      {renderStatus()}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  buttons: { gap: spacing.md },
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, width: '100%', paddingHorizontal: spacing.sm },
  // Keeps the line's height while the quota loads.
  caption: { minHeight: textStyles.small.lineHeight },
});
