import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Keyboard, Modal, Platform, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Toast } from './Toast';

const ANIMATION = { duration: 220 };

type Props = {
  isVisible: boolean;
  title: string;
  /** Called when the user dismisses the sheet. It must set `isVisible` to false. */
  onClose: () => void;
  /** Called once the sheet has left the screen. iOS cannot present a picker or modal before that. */
  onClosed?: () => void;
  /** Fills the screen and adds no padding or scrolling, for content with its own list. */
  isFullHeight?: boolean;
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** A bottom sheet. Modal hosts it, so it covers native modal screens and handles Android back. */
export function Sheet({
  isVisible,
  title,
  onClose,
  onClosed,
  isFullHeight,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }

  const dismissModal = useEffectEvent(() => {
    setIsPresented(false);
    if (Platform.OS !== 'ios') {
      onClosed?.();
    }
  });

  // BottomSheet reports no end for a close that precedes its layout or that a resize interrupts.
  // Waiting for one would leave a transparent modal that blocks every touch.
  useEffect(() => {
    if (!isPresented) {
      return;
    }
    Keyboard.dismiss();
    if (!isVisible) {
      sheetRef.current?.forceClose();
      const timer = setTimeout(dismissModal, ANIMATION.duration);
      return () => clearTimeout(timer);
    }
  }, [isVisible, isPresented]);

  function reportDismissal(): void {
    if (isVisible) {
      onClose();
    }
  }

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="sheetTitle" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" accessibilityLabel="Close" onPress={reportDismissal} />
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      onRequestClose={reportDismissal}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      <GestureHandlerRootView onAccessibilityEscape={reportDismissal} style={styles.fill}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          enablePanDownToClose
          enableDynamicSizing={!isFullHeight}
          enableContentPanningGesture={!isFullHeight}
          snapPoints={isFullHeight ? ['100%'] : undefined}
          maxDynamicContentSize={height - insets.top - spacing.xl}
          topInset={insets.top + spacing.xl}
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onAnimate={(_fromIndex, toIndex) => {
            if (toIndex === -1) {
              reportDismissal();
            }
          }}
          onClose={reportDismissal}
        >
          {isFullHeight ? (
            <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {header}
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
        {/* On Android a modal is a separate window, which covers the toast of ToastHost. */}
        {Platform.OS === 'android' && <Toast />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  // The border marks the sheet's edge in the dark theme, where the backdrop barely shows.
  background: {
    borderRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  handle: { backgroundColor: colors.divider },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs + 2,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
