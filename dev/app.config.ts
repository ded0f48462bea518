import path from 'node:path';
import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The app's identity without its iOS settings and config plugins. */
export default function createPreviewConfig({
  projectRoot,
}: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  const { name, slug, scheme, version } = exp;
  return {
    name,
    slug,
    scheme,
    version,
    platforms: ['web'],
    web: { output: 'single' },
    extra: { router: { sitemap: false } },
  };
}
