import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from './palettes';

export const THEME_MODES = ['system', 'light', 'dark'];
const STORAGE_KEY = 'doorstep.theme';

const ChoiceContext = createContext({ scheme: 'light', mode: 'system', setMode() {} });

/** What the children are drawn on: 'page' or 'gradient'. */
export const Ground = createContext('page');

export function ThemeProvider({ children }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [mode, setMode] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY)
      .catch(() => null)
      .then((stored) => setMode(THEME_MODES.includes(stored) ? stored : 'system'));
  }, []);

  const choice = useMemo(
    () => ({
      mode,
      scheme: mode === 'system' ? system : mode,
      setMode(next) {
        setMode(next);
        AsyncStorage.setItem(STORAGE_KEY, next);
      },
    }),
    [mode, system],
  );

  // Waiting for the stored choice avoids a flash of the other theme.
  return mode && <ChoiceContext value={choice}>{children}</ChoiceContext>;
}

/** `{ colors, tones, gradient, map, dark, mode, setMode }` */
export function useTheme() {
  const { scheme, mode, setMode } = useContext(ChoiceContext);
  const ground = useContext(Ground);
  return useMemo(() => ({ ...palettes[scheme][ground], mode, setMode }), [scheme, ground, mode, setMode]);
}

/** The colour that a name stands for: a tone's ink, or one of the theme's colours. */
export function useColor(name) {
  const { colors, tones } = useTheme();
  return tones[name]?.ink ?? colors[name];
}
