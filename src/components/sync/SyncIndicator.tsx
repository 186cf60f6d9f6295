import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSyncStatus } from '../../stores/closetHooks';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { SyncSheet } from './SyncSheet';
import { summarizeSyncStatus } from './syncText';

/** Most edits are sent sooner than this, and must not make the header flicker. */
const UNSENT_DISPLAY_DELAY_MS = 1_500;
const MAX_DISPLAYED_COUNT = 99;

/** A header control that appears only while offline or while edits are unsent. */
export function SyncIndicator(): ReactElement {
  const status = useSyncStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { unsentCount, isOnline, hasSyncFailed } = status;
  const isSendingSlowly = useDelayedFlag(unsentCount > 0, UNSENT_DISPLAY_DELAY_MS);
  const { icon, title, needsAttention } = summarizeSyncStatus(status);
  const color = needsAttention ? 'destructive' : 'secondaryText';

  return (
    <>
      {(needsAttention || !isOnline || hasSyncFailed || isSendingSlowly) && (
        <Touchable
          accessibilityLabel={title}
          onPress={() => setIsSheetVisible(true)}
          style={styles.button}
        >
          <Icon name={icon} size={22} color={color} />
          {unsentCount > 0 && (
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {unsentCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unsentCount}
            </AppText>
          )}
        </Touchable>
      )}
      <SyncSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

/** Returns true once `isSet` has stayed true for `delayMs`. */
function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isSet) {
      return;
    }
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [isSet, delayMs]);

  return isSet && hasElapsed;
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
