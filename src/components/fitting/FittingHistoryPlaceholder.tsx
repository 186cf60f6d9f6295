import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';

type Props = { hasFailed: boolean; isAvailable: boolean; onRetry: () => void };

/** Takes the place of a history that is empty or did not load. */
export function FittingHistoryPlaceholder({
  hasFailed,
  isAvailable,
  onRetry,
}: Props): ReactElement {
  if (hasFailed) {
    return (
      <Banner
        message="We couldn’t load your results."
        icon="cloud-off-outline"
        action={{ label: 'Retry', onPress: onRetry }}
        style={styles.banner}
      />
    );
  }
  return isAvailable ? (
    <EmptyState illustration="fitting" title="Your try-ons will appear here" />
  ) : (
    <EmptyState
      illustration="fitting"
      title="See it on you, instantly"
      message="Quick preview works without AI."
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: spacing.md / 2 } });
