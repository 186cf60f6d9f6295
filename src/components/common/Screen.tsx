import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../styles/theme';

type Props = {
  /** An iOS modal is a sheet that already starts below the status bar. */
  isModal?: boolean;
  children: ReactNode;
};

/** The root of every screen. The tab bar, ScreenContent or a footer handles the bottom inset. */
export function Screen({ isModal, children }: Props): ReactElement {
  const styles = useStyles();
  // SafeAreaView finds no provider in a full-screen modal on iOS, and misses the top inset there.
  const { top, left, right } = useSafeAreaInsets();
  const paddingTop = isModal && Platform.OS === 'ios' ? 0 : top;
  return (
    <View style={[styles.screen, { paddingTop, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
