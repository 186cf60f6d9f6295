import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONNECTION_MESSAGE } from '../../api/errorMessages';
import { useSyncStatus } from '../../stores/closetHooks';
import { EmptyState } from '../common/EmptyState';
import { ScreenContent } from '../common/ScreenContent';
import { Skeleton } from '../common/Skeleton';

/** Stands in for an item that is not in the closet: not downloaded yet, or deleted. */
export function MissingItemState(): ReactElement {
  const navigation = useNavigation();
  const { initialSync, refresh } = useSyncStatus();
  return (
    <ScreenContent>
      {initialSync === 'pending' && (
        <>
          <Skeleton style={styles.photo} />
          <Skeleton style={styles.name} />
        </>
      )}
      {initialSync === 'failed' && (
        <EmptyState
          illustration="offline"
          title="We couldn’t load this item"
          message={CONNECTION_MESSAGE}
          action={{ label: 'Retry', icon: 'refresh', onPress: () => void refresh() }}
        />
      )}
      {initialSync === 'complete' && (
        <EmptyState
          illustration="search"
          title="This item is no longer in your closet"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1 },
  name: { width: '60%', height: 32 },
});
