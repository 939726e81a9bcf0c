import { size, space } from '@coursemate/design';
import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Shrinks to the room above the keyboard, which covers the home bar's inset too. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** For a form low on the page: keeps the focused field, and the button under it, in sight. */
export function KeyboardScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={size.control + space.xxl} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
