import type { ExpoConfig } from 'expo/config';
import appConfig from '../app.config.ts';

const { name, slug, scheme, version } = appConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms: ['web'],
  web: { output: 'single' },
  extra: { router: { sitemap: false } },
};

export default config;
