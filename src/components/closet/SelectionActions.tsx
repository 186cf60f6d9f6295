import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '../../api/generated';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { FLOATING_BUTTON_SIZE } from '../common/FloatingActionButton';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useItemCommands } from './useItemCommands';

type Props = { items: Item[]; isArchive: boolean; onDone: () => void };

/** The bar that replaces the add button in selection mode. */
export function SelectionActions({ items, isArchive, onDone }: Props): ReactElement {
  const styles = useStyles();
  const { setStatus, setUnavailable, deleteItems } = useItemCommands();
  const areAllUnavailable = items.length > 0 && items.every((item) => item.is_unavailable);

  const actions: { label: string; icon: IconName; onPress: () => void }[] = [
    {
      label: areAllUnavailable ? 'Mark clean' : 'In the wash',
      icon: 'washing-machine',
      onPress() {
        setUnavailable(items, !areAllUnavailable);
        onDone();
      },
    },
    {
      label: isArchive ? 'Restore' : 'Archive',
      icon: isArchive ? 'archive-arrow-up-outline' : 'archive-outline',
      onPress() {
        setStatus(items, isArchive ? 'active' : 'archived');
        onDone();
      },
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      async onPress() {
        if (await deleteItems(items)) {
          onDone();
        }
      },
    },
  ];

  return (
    <View role="toolbar" style={styles.bar}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          disabled={items.length === 0}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} size={22} />
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.accentTint,
  },
  action: {
    flex: 1,
    minHeight: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
