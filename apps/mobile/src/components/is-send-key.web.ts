import type { TextInputKeyPressEvent } from 'react-native';

/** At a desk Enter sends, and Shift with Enter starts a new line. A touch screen has no Shift. */
export function isSendKey({ nativeEvent: event }: TextInputKeyPressEvent): boolean {
  const isEnter =
    event instanceof KeyboardEvent &&
    event.key === 'Enter' &&
    !event.shiftKey &&
    !event.isComposing;
  return isEnter && matchMedia('(pointer: fine)').matches;
}
