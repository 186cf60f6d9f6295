import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Post } from '../../api/generated';
import { spacing } from '../../styles/metrics';
import { textStyles } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { PostImage } from './PostImage';
import { PostMenu } from './PostMenu';
import { PostReactions } from './PostReactions';
import { formatHashtags, getHiddenLabel } from './postText';

/** Two lines of caption and one of tags. Reserving it keeps the buttons of a row level. */
const TEXT_HEIGHT = 2 * textStyles.label.lineHeight + textStyles.caption.lineHeight;

type Props = { post: Post };

export const PostCard = memo(function PostCard({ post }: Props): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const caption = post.caption || 'Outfit';
  return (
    <View>
      <Touchable
        accessibilityLabel={[caption, getHiddenLabel(post)].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      >
        <PostImage post={post} />
        <View style={[styles.text, { minHeight: TEXT_HEIGHT * fontScale }]}>
          <AppText variant="label" numberOfLines={2}>
            {caption}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {formatHashtags(post.style_tags)}
          </AppText>
        </View>
      </Touchable>
      <View key={post.id} style={styles.actions}>
        <View style={styles.reactions}>
          <PostReactions post={post} />
        </View>
        <PostMenu post={post} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  text: { marginTop: spacing.sm },
  // The right margin aligns the menu's icon, which is smaller than its touch target, with the image.
  actions: { flexDirection: 'row', marginRight: -spacing.sm, marginBottom: -spacing.xs },
  reactions: { flex: 1 },
});
