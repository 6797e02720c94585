import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './palette';

const ColorSchemeContext = createContext<ColorScheme>('dark');

function buildCssVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, color]) => [`--${token}`, color]),
    ),
  );
}

const CSS_VARIABLES = {
  dark: buildCssVariables(PALETTES.dark),
  light: buildCssVariables(PALETTES.light),
};

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** For props that take a colour rather than a class. */
export function usePalette(): Palette {
  return PALETTES[useThemeScheme()];
}

interface ThemeProviderProps extends PropsWithChildren {
  scheme: ColorScheme;
}

export function ThemeProvider({
  scheme,
  children,
}: ThemeProviderProps): React.JSX.Element {
  return (
    <ColorSchemeContext.Provider value={scheme}>
      <View className="flex-1" style={CSS_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext.Provider>
  );
}
