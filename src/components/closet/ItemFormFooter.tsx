import { useStore } from '@tanstack/react-form';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { ItemForm } from './useItemForm';

type Props = {
  form: ItemForm;
  isDisabled?: boolean;
  /** A secondary button, beside Save. */
  children?: ReactNode;
};

/** The Save button. It repeats the first error, whose field may be scrolled out of view. */
export function ItemFormFooter({ form, isDisabled, children }: Props): ReactElement {
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const firstError = useStore(
    form.store,
    (state) => Object.values(state.errorMap.onDynamic ?? {})[0]?.[0]?.message,
  );
  return (
    <>
      {firstError ? (
        <AppText aria-hidden variant="small" color="destructive" isCentered>
          {firstError}
        </AppText>
      ) : null}
      <View style={styles.buttons}>
        {children}
        <Button
          label="Save"
          isDisabled={isDisabled}
          isLoading={isSubmitting}
          onPress={form.handleSubmit}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  saveButton: { flexGrow: 1 },
});
