import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const lightTheme: Theme = { scheme: 'light', colors: lightColors };
const darkTheme: Theme = { scheme: 'dark', colors: darkColors };

const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  preference: 'system' | Theme['scheme'];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
