import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';

type Props = { title: string; description?: string; action?: ReactNode; children: ReactNode };

export function Section({ title, description, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {description ? (
            <AppText variant="small" color="secondaryText">
              {description}
            </AppText>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: 2 },
});
