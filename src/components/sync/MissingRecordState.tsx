import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSyncStatus } from '../../stores/closetHooks';
import { EmptyState } from '../common/EmptyState';
import { ScreenContent } from '../common/ScreenContent';
import { Skeleton } from '../common/Skeleton';
import { SyncErrorState } from './SyncErrorState';

type Props = { noun: 'item' | 'outfit' };

/** Shown for a record that is not in the closet: not downloaded yet, or deleted. */
export function MissingRecordState({ noun }: Props): ReactElement {
  const navigation = useNavigation();
  const { initialSync } = useSyncStatus();
  return (
    <ScreenContent>
      {initialSync === 'pending' && (
        <>
          <Skeleton style={styles.photo} />
          <Skeleton style={styles.name} />
          <Skeleton style={styles.figures} />
          <Skeleton style={styles.actions} />
        </>
      )}
      {initialSync === 'failed' && <SyncErrorState title={`We couldn’t load this ${noun}`} />}
      {initialSync === 'complete' && (
        <EmptyState
          illustration="search"
          title={`This ${noun} is no longer in your closet`}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1 },
  name: { width: '60%', height: 32 },
  figures: { height: 66 },
  actions: { height: 44 },
});
