import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { PALETTES, SIZE, tint } from '@/constants/theme';
import { SchemeContext } from '@/context/scheme';

function paperTheme(scheme: keyof typeof PALETTES) {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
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
  return { ...base, colors: { ...base.colors, ...surfaces, ...inks } };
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
