import type { ReactElement } from 'react';

import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { DraftForm } from '../components/import/DraftForm';
import type { StackScreenProps } from '../navigation/types';
import { useImportDraft } from '../stores/importHooks';

export function AddItemScreen({ route }: StackScreenProps<'AddItem'>): ReactElement {
  const { draftId, origin } = route.params;
  // Undefined once the draft is saved or removed, while the screen closes.
  const draft = useImportDraft(draftId);
  return (
    <Screen isModal>
      <NavigationHeader isModal title="Add item" />
      {draft && <DraftForm draft={draft} origin={origin} />}
    </Screen>
  );
}
