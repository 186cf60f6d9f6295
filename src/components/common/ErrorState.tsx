import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { isNetworkError } from '../../api/errors';
import { EmptyState } from './EmptyState';

type Props = { title: string; error: unknown; onRetry: () => void };

export function ErrorState({ title, error, onRetry }: Props): ReactElement {
  return (
    <EmptyState
      illustration={isNetworkError(error) ? 'offline' : 'error'}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
