import { typography } from '@coursemate/design';
import type { ComponentRef, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themed, useColors } from './theme';

export type InputHandle = ComponentRef<typeof TextInput>;
export type InputProps = TextInputProps & { ref?: Ref<InputHandle> };

/** A bare text input in the theme's type and colours. */
export function Input({ style, ...rest }: InputProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.action}
      style={[styles.input, rest.multiline && styles.multiline, style]}
      {...rest}
    />
  );
}

const useStyles = themed((colors) => ({
  // A line height on a single-line input pushes its text off centre on iOS.
  input: { minWidth: 0, color: colors.text, fontSize: typography.body.fontSize },
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
}));
