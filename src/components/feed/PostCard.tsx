import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../api/generated';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { PostImage } from './PostImage';
import { PostMenu } from './PostMenu';
import { PostReactions } from './PostReactions';
import { formatHashtags, getHiddenLabel } from './postText';

const MENU_CLEARANCE = 32;

type Props = { post: Post };

export const PostCard = memo(function PostCard({ post }: Props): ReactElement {
  const navigation = useNavigation();
  const caption = post.caption || 'Outfit';
  return (
    <View>
      <View>
        <Touchable
          accessibilityLabel={[caption, getHiddenLabel(post)].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
        >
          <PostImage post={post} />
          <AppText variant="labelBold" numberOfLines={1} style={styles.caption}>
            {caption}
          </AppText>
          {/* The space keeps the line's height, so that the buttons of a row stay level. */}
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.tags}>
            {formatHashtags(post.style_tags) || '\u00A0'}
          </AppText>
        </Touchable>
        <View style={styles.menu}>
          <PostMenu key={post.id} post={post} />
        </View>
      </View>
      <View style={styles.reactions}>
        <PostReactions key={post.id} post={post} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  caption: { marginTop: spacing.sm, marginRight: MENU_CLEARANCE },
  tags: { marginRight: MENU_CLEARANCE },
  // The offsets align the icon, which is smaller than its touch target, with the save icon.
  menu: { position: 'absolute', right: -10, bottom: -spacing.xs },
  reactions: { marginBottom: -spacing.xs },
});
