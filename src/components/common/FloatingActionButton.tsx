import type { ReactElement, ReactNode } from 'react';

import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export const FLOATING_BUTTON_SIZE = 60;

/** The `bottomPadding` that lets a grid's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = FLOATING_BUTTON_SIZE + 2 * spacing.lg;

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  /** Defaults to a plus icon. */
  children?: ReactNode;
};

export function FloatingActionButton({ children, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...props}>
      {children ?? <Icon name="plus" size={28} color="onAccent" />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: colors.accent,
    boxShadow: '0 3px 10px rgba(23, 21, 18, 0.18)',
  },
}));
