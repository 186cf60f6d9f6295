import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getMediaSource } from '../../api/client';
import type { Post, ReportedPost } from '../../api/generated';
import { CARD_ASPECT_RATIO, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { getHiddenLabel } from './postText';

type Props = { post: Post | ReportedPost; isFullSize?: boolean; style?: StyleProp<ViewStyle> };

export function PostImage({ post, isFullSize, style }: Props): ReactElement {
  const styles = useStyles();
  const thumbnail = getMediaSource(post.thumbnail_url);
  const hiddenLabel = getHiddenLabel(post);
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={isFullSize ? getMediaSource(post.image_url) : thumbnail}
        placeholder={isFullSize ? thumbnail : undefined}
        placeholderContentFit="contain"
        contentFit="contain"
        recyclingKey={post.id}
        style={StyleSheet.absoluteFill}
      />
      {hiddenLabel && (
        <AppText variant="caption" color="onInverseSurface" style={styles.badge}>
          {hiddenLabel}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'flex-start',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  badge: {
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.tag,
    backgroundColor: colors.inverseSurface,
  },
}));
