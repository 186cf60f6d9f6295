import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getMediaSource } from '../../api/client';
import type { Fitting } from '../../api/generated';
import { formatRelativeDate, toLocalDate } from '../../domain/dates';
import { useItemList } from '../../hooks/useItemList';
import { useRecordTitle } from '../../hooks/useRecordTitle';
import { useToday } from '../../hooks/useToday';
import { CARD_ASPECT_RATIO, radii, spacing } from '../../styles/metrics';
import { createStyles, useColors } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { OutfitCollage } from '../outfit/OutfitCollage';

type Props = { fitting: Fitting; onPress: () => void };

/** A fitting in the history: its result, or its clothes while there is none. */
export function FittingCard({ fitting, onPress }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const items = useItemList(fitting.item_ids);
  const title = useRecordTitle(fitting) || 'Try-on';
  const subtitle = {
    pending: 'Generating…',
    failed: 'Didn’t finish',
    done: formatRelativeDate(toLocalDate(fitting.created_at), today),
  }[fitting.status];

  return (
    <Touchable accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress}>
      <View style={styles.frame}>
        {fitting.thumbnail_url ? (
          <Image
            source={getMediaSource(fitting.thumbnail_url)}
            contentFit="contain"
            recyclingKey={fitting.id}
            transition={150}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <>
            <View style={styles.dimmedCollage}>
              <OutfitCollage items={items} />
            </View>
            <View style={styles.statusBadge}>
              {fitting.status === 'pending' ? (
                <ActivityIndicator color={colors.text} />
              ) : (
                <Icon name="alert-circle-outline" color="destructive" />
              )}
            </View>
          </>
        )}
      </View>
      <AppText variant="labelBold" numberOfLines={1}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        color={fitting.status === 'failed' ? 'destructive' : 'secondaryText'}
      >
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  dimmedCollage: { ...StyleSheet.absoluteFill, opacity: 0.4 },
  statusBadge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: colors.background,
  },
}));
