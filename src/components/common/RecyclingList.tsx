import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type Ref,
  type RefObject,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';

const EntryCountContext = createContext<RefObject<number>>({ current: 0 });

type CellProps = ViewProps & { index: number; ref?: Ref<View> };

function Cell({ index, onLayout, ...props }: CellProps): ReactElement {
  const entryCountRef = useContext(EntryCountContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (index < entryCountRef.current) {
          onLayout?.(event);
        }
      }}
    />
  );
}

type Props<Entry> = FlashListProps<Entry> & { ref?: Ref<FlashListRef<Entry>> };

/**
 * A FlashList that drops a cell's layout event once `data` has shrunk past its index. FlashList
 * throws "index out of bounds" on such an event: https://github.com/Shopify/flash-list/issues/2291
 */
export function RecyclingList<Entry>(props: Props<Entry>): ReactElement {
  const entryCount = props.data?.length ?? 0;
  const entryCountRef = useRef(entryCount);

  useLayoutEffect(() => {
    entryCountRef.current = entryCount;
  }, [entryCount]);

  return (
    <EntryCountContext value={entryCountRef}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </EntryCountContext>
  );
}
