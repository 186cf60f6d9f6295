import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { dismissToast, useToastStore } from '../../stores/toastStore';
import { Toast } from './Toast';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 7_000;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  // On iOS, a native modal screen covers every view that is not in a window overlay.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <Toast />
    </FullWindowOverlay>
  ) : (
    <Toast />
  );
}
