import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../api/generated';
import { formatCount } from '../../domain/text';
import { usePostReaction } from '../../queries/postReactions';
import { useServices } from '../../services/ServicesContext';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type Props = { post: Post };

/** The like and save buttons. Give it `key={post.id}` in a recycled cell. */
export function PostReactions({ post }: Props): ReactElement {
  const { haptics } = useServices();
  const [{ is_liked: isLiked, like_count: likeCount }, setLiked] = usePostReaction(post, 'like');
  const [{ is_saved: isSaved }, setSaved] = usePostReaction(post, 'save');
  const isHidden = post.status === 'hidden';

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        accessibilityLabel={`Like, ${formatCount(likeCount, 'like')}`}
        aria-checked={isLiked}
        disabled={isHidden}
        onPress={() => {
          haptics.playSelection();
          setLiked(!isLiked);
        }}
        style={styles.button}
      >
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={22}
          color={isLiked ? 'destructive' : 'text'}
        />
        <AppText variant="label">{likeCount.toLocaleString()}</AppText>
      </Touchable>
      <Touchable
        role="checkbox"
        accessibilityLabel="Save"
        aria-checked={isSaved}
        disabled={isHidden}
        onPress={() => setSaved(!isSaved)}
        style={[styles.button, styles.trailing]}
      >
        <Icon
          name={isSaved ? 'bookmark' : 'bookmark-outline'}
          size={22}
          color={isSaved ? 'accentText' : 'text'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  trailing: { justifyContent: 'flex-end' },
});
