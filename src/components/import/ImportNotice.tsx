import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useImportDrafts } from '../../stores/importHooks';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { describeImport } from './importText';

/** Shows the import's progress, and leads to its review. */
export function ImportNotice(): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useImportDrafts();
  const isOnline = useIsOnline();
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="image-multiple-outline"
      message={describeImport(drafts, isOnline)}
      action={{ label: 'Review', onPress: () => navigation.navigate('ImportReview') }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: 6 },
});
