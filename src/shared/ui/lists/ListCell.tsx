import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * A FlashList `CellRendererComponent` that sends each layout event to the current `onLayout`.
 * FlashList's handler captures the row index, and throws if `data` has shrunk below that index:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...viewProps }: ComponentPropsWithRef<typeof View>): ReactNode {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
