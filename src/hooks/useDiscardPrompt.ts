import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '../services/ServicesContext';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. Call the returned function
 * after saving, so that the navigation which follows is not questioned.
 */
export function useDiscardPrompt(hasUnsavedChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isSaved.current ||
      (await dialogs.requestConfirmation({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
      if (!isSaved.current) {
        onDiscard?.();
      }
    }
  });

  return function markSaved(): void {
    isSaved.current = true;
  };
}
