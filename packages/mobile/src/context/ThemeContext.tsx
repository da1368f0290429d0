// Picks the light or dark tokens, from the rider's setting or else the phone's.

import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store/account';
import { themes, type Theme } from '../theme/tokens';

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { style } = useSelector(selectSettings);
  const phoneStyle = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themes[style === 'system' ? phoneStyle : style]}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
