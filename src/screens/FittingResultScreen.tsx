import type { ReactElement } from 'react';

import { getErrorCode } from '../api/errors';
import type { Fitting } from '../api/generated';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { IconButton } from '../components/common/IconButton';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { Skeleton } from '../components/common/Skeleton';
import { CompletedFitting } from '../components/fitting/CompletedFitting';
import { FailedFitting } from '../components/fitting/FailedFitting';
import { FittingFrame } from '../components/fitting/FittingFrame';
import { PendingFitting } from '../components/fitting/PendingFitting';
import type { StackScreenProps } from '../navigation/types';
import { useDeleteFitting, useDiscardFailedFitting, useFitting } from '../queries/fittings';
import { useServices } from '../services/ServicesContext';
import { showErrorToast } from '../stores/toastStore';

export function FittingResultScreen({
  navigation,
  route,
}: StackScreenProps<'FittingResult'>): ReactElement {
  const { fittingId } = route.params;
  const { dialogs } = useServices();
  const { data: fitting, error, refetch } = useFitting(fittingId);
  const deleteFitting = useDeleteFitting();
  const discardFailedFitting = useDiscardFailedFitting();
  const isDeleted = getErrorCode(error) === 'not_found';

  function showFitting({ id }: Fitting): void {
    navigation.setParams({ fittingId: id });
  }

  function replaceFailedFitting(newFitting: Fitting): void {
    discardFailedFitting.mutate(fittingId);
    showFitting(newFitting);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this try-on?',
      message: 'This can’t be undone, and it doesn’t give the try back.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteFitting.mutate(fittingId, {
        onSuccess: () => navigation.goBack(),
        onError: showErrorToast,
      });
    }
  }

  function renderContent(): ReactElement {
    if (isDeleted) {
      return (
        <ScreenContent>
          <EmptyState
            illustration="search"
            title="This try-on has been deleted"
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        </ScreenContent>
      );
    }
    if (!fitting) {
      return (
        <ScreenContent>
          {error ? (
            <ErrorState title="We couldn’t load this try-on" error={error} onRetry={refetch} />
          ) : (
            <FittingFrame>
              <Skeleton style={{ flex: 1 }} />
            </FittingFrame>
          )}
        </ScreenContent>
      );
    }
    if (fitting.result_url) {
      return (
        <CompletedFitting
          key={fitting.id}
          fitting={fitting}
          resultUrl={fitting.result_url}
          onRegenerated={showFitting}
        />
      );
    }
    return fitting.status === 'pending' ? (
      <PendingFitting fitting={fitting} />
    ) : (
      <FailedFitting fitting={fitting} onRetried={replaceFailedFitting} />
    );
  }

  return (
    <Screen>
      <NavigationHeader title="Your try-on">
        {fitting && !isDeleted && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel="Delete"
            disabled={deleteFitting.isPending}
            onPress={confirmDeletion}
          />
        )}
      </NavigationHeader>
      {renderContent()}
    </Screen>
  );
}
