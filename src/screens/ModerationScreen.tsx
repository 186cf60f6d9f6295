import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { PageFooter } from '../components/feed/PageFooter';
import { ReportedPostCard } from '../components/feed/ReportedPostCard';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useReportedPosts } from '../queries/moderation';
import { spacing } from '../styles/metrics';

export function ModerationScreen(): ReactElement {
  const query = useReportedPosts();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(query.refresh);

  function renderEmptyState(): ReactElement {
    if (query.isLoading) {
      return <Skeleton style={styles.skeleton} />;
    }
    if (query.error) {
      return (
        <ErrorState title="We couldn’t load the queue" error={query.error} onRetry={query.retry} />
      );
    }
    return (
      <EmptyState
        illustration="done"
        title="Nothing to review"
        message="Reported posts appear here."
      />
    );
  }

  return (
    <Screen>
      <NavigationHeader title="Moderation" />
      <FlatList
        data={query.entries}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => <ReportedPostCard post={item} />}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={<PageFooter query={query} />}
        onEndReached={query.loadMore}
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset }]}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  skeleton: { height: 232 },
});
