import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { CollageToolButton } from './CollageToolButton';
import { COLLAGE_TOOLS, type CollageAction, type CollageTool } from './collageTools';

type Props = { onAction: (action: CollageAction) => void; onRemove?: () => void };

/** The button alternatives to the gestures, for the selected item. */
export function CollageToolbar({ onAction, onRemove }: Props): ReactElement {
  const [openTool, setOpenTool] = useState<CollageTool | null>(null);

  if (openTool) {
    return (
      <View role="toolbar" style={styles.toolbar}>
        <AppText
          variant="labelBold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {openTool.label}
        </AppText>
        {openTool.actions.map((action) => (
          <IconButton
            key={action.label}
            icon={action.icon}
            fill="surface"
            accessibilityLabel={action.label}
            onPress={() => onAction(action)}
          />
        ))}
        <View style={styles.done}>
          <Button label="Done" variant="text" size="small" onPress={() => setOpenTool(null)} />
        </View>
      </View>
    );
  }
  return (
    <View role="toolbar" style={styles.toolbar}>
      {COLLAGE_TOOLS.map((tool) => (
        <CollageToolButton
          key={tool.label}
          label={tool.label}
          icon={tool.icon}
          onPress={() => setOpenTool(tool)}
        />
      ))}
      {onRemove && <CollageToolButton label="Remove" icon="trash-can-outline" onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1 },
  done: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 64,
    alignItems: 'flex-end',
    marginRight: -spacing.md,
  },
});
