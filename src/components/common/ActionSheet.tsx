import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDeferredAction } from '../../hooks/useDeferredAction';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export type SheetAction = {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = { isVisible: boolean; title: string; actions: SheetAction[]; onClose: () => void };

/** A sheet of actions. The chosen one runs after the sheet has closed. */
export function ActionSheet({ actions, ...sheetProps }: Props): ReactElement {
  const styles = useStyles();
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <Sheet {...sheetProps} onClosed={runDeferredAction}>
      <View style={styles.actions}>
        {actions.map((action) => {
          const color = action.isDestructive ? 'destructive' : 'text';
          return (
            <Touchable
              key={action.label}
              accessibilityLabel={action.label}
              accessibilityHint={action.description}
              onPress={() => {
                deferAction(action.onPress);
                sheetProps.onClose();
              }}
              style={styles.action}
            >
              <View style={styles.iconCircle}>
                <Icon name={action.icon} size={22} color={color} />
              </View>
              <View style={styles.labels}>
                <AppText variant="bodyBold" color={color}>
                  {action.label}
                </AppText>
                {action.description ? (
                  <AppText variant="small" color="secondaryText">
                    {action.description}
                  </AppText>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  actions: { gap: spacing.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: colors.background,
  },
  labels: { flex: 1 },
}));
