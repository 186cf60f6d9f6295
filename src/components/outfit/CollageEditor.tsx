import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Item, ItemPlacement } from '../../api/generated';
import { CANVAS_ASPECT_RATIO, resolveLayout } from '../../domain/collageLayout';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { CollageEditorItem } from './CollageEditorItem';
import { CollageToolbar } from './CollageToolbar';
import { SelectionFrame } from './SelectionFrame';
import { useCollageGesture } from './useCollageGesture';

type Props = {
  items: Item[];
  /** An item without a placement takes its position in the default flat lay. */
  layout: ItemPlacement[] | null;
  onChange: (layout: ItemPlacement[]) => void;
  /** Adds a Reset button to the canvas. */
  onReset?: () => void;
  /** Adds a Remove button for the selected item. */
  onRemove?: (item: Item) => void;
  /** Fills the canvas behind the items. */
  background?: ReactNode;
  /** The view to capture. It holds the background and items, but no frame or buttons. */
  canvasRef?: Ref<View>;
};

/** Fills its parent with the largest 3:4 canvas that fits above the toolbar. */
export function CollageEditor(props: Props): ReactElement {
  const { items, onChange, onReset, onRemove, background, canvasRef } = props;
  const styles = useStyles();
  const layout = useMemo(() => resolveLayout(items, props.layout), [items, props.layout]);
  const [canvasSize, setCanvasSize] = useState({ width: 0, height: 0 });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPlacement = layout.find(({ item_id }) => item_id === selectedId);
  const { gesture, liveLayout } = useCollageGesture({
    layout,
    canvasSize,
    selectedId: selectedPlacement?.item_id ?? null,
    onSelect: setSelectedId,
    onChange,
  });
  const getItem = ({ item_id }: ItemPlacement): Item => items.find(({ id }) => id === item_id)!;

  function fitCanvas(area: { width: number; height: number }): void {
    const width = Math.floor(Math.min(area.width, area.height * CANVAS_ASPECT_RATIO));
    setCanvasSize({ width, height: width / CANVAS_ASPECT_RATIO });
  }

  return (
    <View style={styles.editor}>
      <View style={styles.area} onLayout={(event) => fitCanvas(event.nativeEvent.layout)}>
        <View style={[styles.clip, canvasSize]}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <View ref={canvasRef} collapsable={false} style={styles.canvas}>
                <View style={styles.background}>{background}</View>
                {layout.map((placement) => (
                  <CollageEditorItem
                    key={placement.item_id}
                    item={getItem(placement)}
                    placement={placement}
                    liveLayout={liveLayout}
                    canvasSize={canvasSize}
                    isSelected={placement === selectedPlacement}
                    onSelect={() => setSelectedId(placement.item_id)}
                    onAction={(action) => onChange(action.apply(layout, placement.item_id))}
                  />
                ))}
              </View>
            </View>
          </GestureDetector>
          {selectedPlacement && (
            <SelectionFrame
              placement={selectedPlacement}
              liveLayout={liveLayout}
              canvasSize={canvasSize}
            />
          )}
          {onReset && (
            <IconButton
              icon="restore"
              fill="background"
              accessibilityLabel="Reset arrangement"
              onPress={() => onReset()}
              style={styles.reset}
            />
          )}
        </View>
      </View>
      <View style={styles.toolbar}>
        {selectedPlacement ? (
          <CollageToolbar
            onAction={(action) => onChange(action.apply(layout, selectedPlacement.item_id))}
            onRemove={onRemove && (() => onRemove(getItem(selectedPlacement)))}
          />
        ) : (
          items.length > 0 && (
            <AppText variant="small" color="secondaryText" isCentered maxFontSizeMultiplier={1.2}>
              Drag, pinch or tap a piece to arrange it
            </AppText>
          )
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  editor: { flex: 1, paddingHorizontal: spacing.gutter },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  clip: { position: 'absolute', overflow: 'hidden', borderRadius: radii.tile },
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.garmentTile },
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  reset: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  // A fixed height keeps the canvas still when the selection changes.
  toolbar: { height: 52, justifyContent: 'center' },
}));
