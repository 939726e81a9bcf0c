import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList reuses its cells, so their order in the page is not the order on screen. This gives
 * Tab and screen readers the true one, with the `reading-flow` rule in index.html.
 */
export function ListCell({ index, style, onLayout, ...rest }: ViewProps & { index: number }) {
  // A size arrives a tick late here. The handler of that time may name a row that has since gone.
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });

  const cell = { dataSet: { cell: '' }, style: [style, { readingOrder: String(index) } as object] };
  return <View {...rest} {...cell} onLayout={(event) => latest.current?.(event)} />;
}
