import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { DefaultTheme, ThemeProvider } from 'react-native-paper';
import { PALETTES, SIZE, tint } from '@/constants/theme';
import { SchemeContext } from '@/context/scheme';

// Paper's Babel plugin does not know MD3DarkTheme, and would bundle the whole library for it.
function paperTheme(scheme: keyof typeof PALETTES) {
  const { primary, onPrimary, page, card, ink, muted, line, bad, scrim } = PALETTES[scheme];
  const surfaces = { background: page, surface: card, surfaceVariant: line, backdrop: tint(scrim, 0.55) };
  const inks = {
    primary,
    onPrimary,
    onSurface: ink,
    onSurfaceVariant: muted,
    outline: muted,
    outlineVariant: line,
    error: bad,
  };
  return { ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, ...surfaces, ...inks } };
}

/** Follows the system's light or dark setting, and keeps the app to a phone's width on anything wider. */
export function Themed({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { line, page } = PALETTES[scheme];
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider theme={paperTheme(scheme)}>
        <StatusBar style="auto" />
        <View style={{ flex: 1, alignItems: 'center', backgroundColor: line }}>
          <View style={{ flex: 1, width: '100%', maxWidth: SIZE.column, overflow: 'hidden', backgroundColor: page }}>
            {children}
          </View>
        </View>
      </ThemeProvider>
    </SchemeContext>
  );
}
