import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { PostList } from '../../queries/postCache';
import { usePosts } from '../../queries/posts';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Grid } from '../common/Grid';
import { PageFooter } from './PageFooter';
import { PostCard } from './PostCard';

const OFFLINE_MESSAGE = 'The feed needs a connection';

type Props = {
  list: PostList;
  emptyState: ReactElement;
  header?: ReactElement;
  scrollResetKey?: unknown;
};

export function PostGrid({ list, emptyState, header, scrollResetKey }: Props): ReactElement {
  const query = usePosts(list);
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh(query.refresh);

  function renderEmptyState(): ReactElement {
    if (!isOnline) {
      return (
        <EmptyState
          illustration="offline"
          title={OFFLINE_MESSAGE}
          message="Posts will load as soon as you’re back online."
        />
      );
    }
    if (query.error) {
      return (
        <ErrorState title="We couldn’t load posts" error={query.error} onRetry={query.retry} />
      );
    }
    return emptyState;
  }

  return (
    <>
      {!isOnline && query.entries.length > 0 && (
        <Banner icon="cloud-off-outline" message={OFFLINE_MESSAGE} style={styles.banner} />
      )}
      <Grid
        layout="card"
        data={query.entries}
        renderEntry={(post) => <PostCard post={post} />}
        isLoading={query.isLoading && isOnline}
        header={header}
        footer={<PageFooter query={query} />}
        emptyState={renderEmptyState()}
        onEndReached={query.loadMore}
        scrollResetKey={scrollResetKey}
        {...refreshProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
