import { View, type ViewProps } from 'react-native';

/**
 * FlashList reuses its cells, so their order in the page is not the order on screen. This gives
 * Tab and screen readers the true one, with the `reading-flow` rule in index.html.
 */
export function ListCell({ index, style, ...rest }: ViewProps & { index: number }) {
  const cell = { dataSet: { cell: '' }, style: [style, { readingOrder: String(index) } as object] };
  return <View {...rest} {...cell} />;
}
