import { typography, type Palette } from '@coursemate/design';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { useColors } from './theme';

export interface TextProps extends NativeProps {
  variant?: keyof typeof typography;
  color?: keyof Palette;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      style={[
        variants[variant],
        styles.wraps,
        centered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  // Without a zero minimum, a browser lets one long word push out of its row.
  wraps: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
