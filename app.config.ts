import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BRAND = '#0F5C5A';

const config: ExpoConfig = {
  name: 'Roofward',
  slug: 'roofward',
  scheme: 'roofward',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: { adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND } },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND }]],
  experiments: { reactCompiler: true },
};

export default config;
