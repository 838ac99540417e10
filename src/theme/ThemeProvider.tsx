import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperTheme,
} from 'react-native-paper';

import { COLOURS, type Colours } from '@/constants/colours';

type Scheme = keyof typeof COLOURS;

const paperTheme = (base: typeof MD3LightTheme, colours: Colours) => ({
  ...base,
  colors: {
    ...base.colors,
    primary: colours.brand,
    onPrimary: colours.onFill,
    error: colours.danger,
    background: colours.page,
    surface: colours.card,
    onSurface: colours.text,
    surfaceVariant: colours.line,
    onSurfaceVariant: colours.secondary,
    outline: colours.secondary,
    outlineVariant: colours.line,
  },
});

const PAPER = {
  light: paperTheme(MD3LightTheme, COLOURS.light),
  dark: paperTheme(MD3DarkTheme, COLOURS.dark),
};

const SchemeContext = createContext<Scheme>('light');

/** Follows the device, unless a part of the app is always dark. */
export function ThemeProvider({
  dark,
  children,
}: {
  dark?: boolean;
  children: ReactNode;
}) {
  const scheme = useColorScheme() === 'dark' || dark ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <PaperTheme theme={PAPER[scheme]}>{children}</PaperTheme>
    </SchemeContext>
  );
}

export const useColours = () => COLOURS[useContext(SchemeContext)];

/** A hook for styles that depend on light or dark. Each set is built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colours: Colours) => T
) {
  const built: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const scheme = useContext(SchemeContext);
    return (built[scheme] ??= StyleSheet.create(build(COLOURS[scheme])));
  };
}
