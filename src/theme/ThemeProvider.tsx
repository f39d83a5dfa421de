import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
}

const lightTheme: Theme = { colorScheme: 'light', colors: lightColors };
const darkTheme: Theme = { colorScheme: 'dark', colors: darkColors };

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: 'system' | 'light' | 'dark' }>): ReactNode {
  const systemColorScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemColorScheme : preference;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByColorScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByColorScheme[useTheme().colorScheme];
  };
}
