import {vars} from 'nativewind';
import {createContext, useContext, useEffect, type PropsWithChildren} from 'react';
import {Appearance, useColorScheme, View} from 'react-native';
import {useAppSelector} from '../hooks/reduxHooks';
import {PALETTES, type ColorScheme, type Palette} from '../utils/theme';

function buildColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([token, hexColor]) => [
    `--color-${token}`,
    [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' '),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: buildColorVariables(PALETTES.light),
  dark: buildColorVariables(PALETTES.dark),
};

const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** For props that take a colour value. Styles use the token classes. */
export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()];
}

interface ThemeScopeProps extends PropsWithChildren {
  /** Defaults to the surrounding scheme. */
  colorScheme?: ColorScheme;
  className?: string;
}

/** Defines the colour tokens for `children`. A Modal is a separate view root and needs its own. */
export function ThemeScope({colorScheme, className, children}: ThemeScopeProps): React.JSX.Element {
  const inheritedScheme = useAppColorScheme();
  const scheme = colorScheme ?? inheritedScheme;

  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function ColorSchemeProvider({children}: PropsWithChildren): React.JSX.Element {
  const theme = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Native dialogs and the keyboard follow Appearance.
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);

  return (
    <ThemeScope colorScheme={theme === 'system' ? systemScheme : theme} className="flex-1">
      {children}
    </ThemeScope>
  );
}
