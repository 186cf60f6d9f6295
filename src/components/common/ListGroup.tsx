import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';

type Props = { children: ReactNode };

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
}));
