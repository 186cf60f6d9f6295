import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '../../styles/theme';

type Props = {
  /** An iOS modal is a sheet that already starts below the status bar. */
  isModal?: boolean;
  children: ReactNode;
};

/** The root of every screen. The tab bar, ScreenContent or a footer handles the bottom inset. */
export function Screen({ isModal, children }: Props): ReactElement {
  const styles = useStyles();
  const edges: Edge[] =
    isModal && Platform.OS === 'ios' ? ['left', 'right'] : ['top', 'left', 'right'];
  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
