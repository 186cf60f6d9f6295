import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

/** A label above a control, and the control's error or hint below it. */
export function FormField({ label, hint, error, children }: Props): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="labelBold">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="small" color="destructive">
          {error}
        </AppText>
      ) : hint ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs + 2 } });
