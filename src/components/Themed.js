import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { PALETTES } from '../constants/palettes.js';
import { FONTS } from '../constants/scales.js';
import { PaletteContext } from '../hooks/theme.js';

function paperTheme(palette) {
  const [base, inverse] = palette.isDark ? [MD3DarkTheme, PALETTES.light] : [MD3LightTheme, PALETTES.dark];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      error: palette.danger,
      backdrop: palette.scrim,
      inverseSurface: inverse.raised,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accent,
    },
  };
}

/** `appearance` is `dark`, `light` or `system`. */
export function Themed({ appearance, children }) {
  const system = useColorScheme();
  const palette = PALETTES[appearance] ?? PALETTES[system] ?? PALETTES.dark;
  const theme = useMemo(() => paperTheme(palette), [palette]);
  // For what the system draws, such as the keyboard and the date picker. A browser has no such setting.
  useEffect(() => {
    Appearance.setColorScheme?.(appearance in PALETTES ? appearance : 'unspecified');
  }, [appearance]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </PaletteContext>
  );
}
