import { palettes, size, type Palette } from '@coursemate/design';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import type { TextStyle, ViewStyle } from 'react-native';

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet for each scheme, and returns the hook that picks between them. */
export function themed<const Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}
