import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { PagedQuery } from '../../queries/pagedQuery';
import { spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Banner } from '../common/Banner';

type Props = { query: PagedQuery<unknown> };

/** The end of a paged list: a spinner while the next page loads, or its error. */
export function PageFooter({ query }: Props): ReactElement | null {
  const colors = useColors();
  if (query.isLoadingMore) {
    return <ActivityIndicator color={colors.secondaryText} style={styles.footer} />;
  }
  if (query.error && query.entries.length > 0) {
    return (
      <Banner
        tone="error"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: query.retry }}
        style={styles.footer}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({ footer: { margin: spacing.sm } });
