import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toastStore';

/** Opens the system share sheet with a snapshot of the view. */
export function useShareView(viewRef: RefObject<View | null>): {
  shareView: () => void;
  isSharing: boolean;
} {
  const { sharing, crashReports } = useServices();
  const share = useMutation({
    mutationFn: async () => sharing.shareImage(await sharing.captureView(viewRef)),
    onError(error) {
      crashReports.reportError(error);
      showToast('We couldn’t share that picture. Please try again.');
    },
  });
  return { shareView: () => share.mutate(), isSharing: share.isPending };
}
