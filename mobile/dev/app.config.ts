import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Alcove',
  slug: 'alcove-dev',
  scheme: 'alcove',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
