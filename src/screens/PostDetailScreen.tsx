import type { ReactElement } from 'react';

import { getErrorCode } from '../api/errors';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { Skeleton } from '../components/common/Skeleton';
import { PostContent } from '../components/feed/PostContent';
import { PostMenu } from '../components/feed/PostMenu';
import type { StackScreenProps } from '../navigation/types';
import { usePost } from '../queries/posts';
import { CARD_ASPECT_RATIO } from '../styles/metrics';

export function PostDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PostDetail'>): ReactElement {
  const { data, error, refetch } = usePost(route.params.postId);
  const isMissing = getErrorCode(error) === 'not_found';
  const post = isMissing ? undefined : data;

  function renderContent(): ReactElement {
    if (post) {
      return (
        <PostContent
          post={post}
          onPressTag={(styleTag) =>
            navigation.popTo('Tabs', { screen: 'Feed', params: { styleTag } })
          }
        />
      );
    }
    if (isMissing) {
      return (
        <EmptyState
          illustration="feed"
          title="This post is no longer available"
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    if (error) {
      return <ErrorState title="We couldn’t load this post" error={error} onRetry={refetch} />;
    }
    return <Skeleton style={{ aspectRatio: CARD_ASPECT_RATIO }} />;
  }

  return (
    <Screen>
      <NavigationHeader title="Post">
        {post && <PostMenu post={post} onRemoved={navigation.goBack} />}
      </NavigationHeader>
      <ScreenContent>{renderContent()}</ScreenContent>
    </Screen>
  );
}
