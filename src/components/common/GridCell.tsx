import { createContext, type ReactElement, type Ref, type RefObject, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

export const EntryCountContext = createContext<RefObject<number>>({ current: 0 });

type Props = ViewProps & { index: number; ref?: Ref<View> };

/**
 * Drops a layout event that arrives after the list has shrunk past `index`. FlashList throws
 * "index out of bounds" on it: https://github.com/Shopify/flash-list/issues/2291
 */
export function GridCell({ index, onLayout, ...props }: Props): ReactElement {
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
