import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../../frontend/app.json';

const config: ExpoConfig = {
  name: releaseConfig.expo.name,
  slug: 'liftelier-dev',
  version: releaseConfig.expo.version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: releaseConfig.expo.experiments,
  web: { lang: 'en-GB', favicon: '../../frontend/assets/icons/splash-icon.png' },
  extra: { apiPort: process.env.API_PORT ?? '8000', privacyPolicyUrl: 'https://liftelier.example/privacy' },
};

export default config;
