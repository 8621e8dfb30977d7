import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import { darkColors, lightColors } from './colors.js';

const createTheme = (paperTheme, colors) => ({
  ...paperTheme,
  colors: { ...paperTheme.colors, ...colors },
  fonts: configureFonts({ config: { fontFamily: 'Barlow-Medium', fontWeight: 'normal' } }),
});

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

/** Builds both style sheets once and returns a hook that selects the current theme's. */
export function createThemedStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(lightColors));
  const darkStyles = StyleSheet.create(getStyles(darkColors));
  return function useThemedStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
