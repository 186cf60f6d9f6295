import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../api/generated';
import { formatAge } from '../../domain/dates';
import { useCurrentMinute } from '../../hooks/useToday';
import { spacing } from '../../styles/metrics';
import { toStyleTagOption } from '../closet/chipOptions';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { PostImage } from './PostImage';
import { PostReactions } from './PostReactions';

type Props = { post: Post; onPressTag: (styleTag: string) => void };

export function PostContent({ post, onPressTag }: Props): ReactElement {
  const now = useCurrentMinute();
  return (
    <>
      {post.status === 'hidden' && (
        <Banner
          tone="accent"
          icon="eye-off-outline"
          message={
            post.is_under_review
              ? 'This post was reported. Others can’t see it until a moderator has looked.'
              : 'A moderator removed this post from the feed.'
          }
        />
      )}
      <View style={styles.post}>
        <PostImage post={post} isFullSize />
        <PostReactions post={post} />
        {post.caption ? (
          <AppText selectable variant="bodyMedium">
            {post.caption}
          </AppText>
        ) : null}
        <AppText variant="small" color="secondaryText">
          Posted {formatAge(post.created_at, now)}
        </AppText>
        <View style={styles.tags}>
          {post.style_tags.map((tag) => (
            <Chip key={tag} label={toStyleTagOption(tag).label} onPress={() => onPressTag(tag)} />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
