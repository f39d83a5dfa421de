import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

const { name, slug, scheme, version } = appJson.expo;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/icon.png',
  web: { output: 'single' },
};

export default config;
