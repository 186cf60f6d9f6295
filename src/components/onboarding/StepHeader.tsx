import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

type Props = { stepIndex: number; stepCount: number; onBack: () => void; onSkip?: () => void };

export function StepHeader({ stepIndex, stepCount, onBack, onSkip }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={onBack} />
      </View>
      <ProgressBar
        accessibilityLabel={`Step ${stepIndex + 1} of ${stepCount}`}
        fraction={(stepIndex + 1) / stepCount}
        style={styles.progress}
      />
      <View style={styles.side}>
        {onSkip && <Button label="Skip" variant="text" size="small" onPress={onSkip} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.xs + 2,
  },
  side: { minWidth: 68 },
  progress: { flex: 1 },
});
