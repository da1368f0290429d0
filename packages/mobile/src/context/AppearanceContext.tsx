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

const AppearanceContext = createContext(themes.light);

export function AppearanceProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { style } = useSelector(selectSettings);
  const phoneStyle = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <AppearanceContext value={themes[style === 'system' ? phoneStyle : style]}>
      {children}
    </AppearanceContext>
  );
}

export function useAppearance(): Theme {
  return useContext(AppearanceContext);
}
