import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Fitting } from '../../api/generated';
import type { TabScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toastStore';

/** Tells the user, on whichever screen they are, that one of `fittings` has stopped pending. */
export function useFittingNotices(fittings: readonly Fitting[]): void {
  const navigation = useNavigation<TabScreenProps<'Fitting'>['navigation']>();
  const { haptics } = useServices();
  const pendingIds = useRef<string[]>([]);

  useEffect(() => {
    const finishedFitting = fittings.find(
      ({ id, status }) => status !== 'pending' && pendingIds.current.includes(id),
    );
    pendingIds.current = fittings.filter(({ status }) => status === 'pending').map(({ id }) => id);
    if (!finishedFitting) {
      return;
    }
    const isDone = finishedFitting.status === 'done';
    const message = isDone ? 'Your try-on is ready' : 'Your try-on didn’t finish';
    if (isDone) {
      haptics.playSuccess();
    }
    if (navigation.getParent()?.getState().routes.at(-1)?.name === 'FittingResult') {
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showToast(message, {
        label: 'View',
        onPress: () =>
          navigation.navigate('FittingResult', { fittingId: finishedFitting.id }, { pop: true }),
      });
    }
  }, [fittings, haptics, navigation]);
}
