import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getMediaSource } from '../../api/client';
import type { Fitting } from '../../api/generated';
import { useItemList } from '../../hooks/useItemList';
import { spacing } from '../../styles/metrics';
import { createStyles, useColors } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ScreenContent } from '../common/ScreenContent';
import { FittingFrame } from './FittingFrame';
import { FittingItemRow } from './FittingItemRow';
import { QuickPreviewButton } from './QuickPreviewButton';

type Props = { fitting: Fitting };

export function PendingFitting({ fitting }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const items = useItemList(fitting.item_ids);
  return (
    <ScreenContent>
      <FittingFrame>
        {fitting.body_photo_url && (
          <Image
            source={getMediaSource(fitting.body_photo_url)}
            blurRadius={12}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View role="status" style={styles.scrim}>
          <ActivityIndicator size="large" color={colors.onScrim} />
          <AppText variant="section" color="onScrim" isCentered maxFontSizeMultiplier={1.5}>
            Creating your look
          </AppText>
        </View>
      </FittingFrame>
      <FittingItemRow items={items} />
      <AppText variant="small" color="secondaryText" isCentered>
        This can take up to a minute.{'\n'}You can leave, and we’ll keep the result for you.
      </AppText>
      <QuickPreviewButton label="Quick preview while you wait" items={items} />
    </ScreenContent>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
}));
