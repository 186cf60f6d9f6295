import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getMediaSource } from '../../api/client';
import { useFitting } from '../../queries/fittings';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';
import { PostForm } from './PostForm';

type Props = { fittingId: string };

export function FittingPostForm({ fittingId }: Props): ReactElement {
  const { data: fitting, error, refetch } = useFitting(fittingId);
  if (!fitting && error) {
    return <ErrorState title="We couldn’t load this try-on" error={error} onRetry={refetch} />;
  }
  return (
    <PostForm source={{ fittingId }} initialTags={[]}>
      {fitting?.result_url ? (
        <Image
          source={getMediaSource(fitting.result_url)}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Skeleton style={StyleSheet.absoluteFill} />
      )}
    </PostForm>
  );
}
