import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fitting } from '../../api/generated';
import { useItemList } from '../../hooks/useItemList';
import { useOutfit } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { useStartFitting } from './useStartFitting';

type Props = { fitting: Fitting; onStarted: (fitting: Fitting) => void };

/** Starts a new fitting with the clothes of `fitting` and the current body photo. */
export function RepeatFittingButton({ fitting, onStarted }: Props): ReactElement | null {
  const items = useItemList(fitting.item_ids);
  const outfit = useOutfit(fitting.outfit_id);
  const { startFitting, isStarting, isAvailable, isLimitReached, quotaText } = useStartFitting();
  const isRetry = fitting.status === 'failed';

  async function repeatFitting(): Promise<void> {
    const newFitting = await startFitting(items, outfit);
    if (newFitting) {
      onStarted(newFitting);
    }
  }

  if (!isAvailable || items.length === 0) {
    return null;
  }
  return (
    <View style={styles.column}>
      <Button
        label={isRetry ? 'Retry' : 'Regenerate'}
        icon="refresh"
        variant={isRetry && !isLimitReached ? 'primary' : 'secondary'}
        isLoading={isStarting}
        onPress={repeatFitting}
      />
      <AppText variant="small" color="secondaryText" isCentered>
        {quotaText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
