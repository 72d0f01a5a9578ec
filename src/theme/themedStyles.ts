import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './ThemeProvider';

/** Returns a `useStyles` hook whose sheet is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}
