import { readFileSync } from 'node:fs';
import { type ConfigPlugin, IOSConfig } from 'expo/config-plugins';

/** Compiles the `AppShortcutsProvider` into the app target. apple-targets can only add a file to both targets. */
const withAppShortcuts: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'DuelineShortcuts.swift',
    contents: readFileSync(
      require.resolve('../targets/app/DuelineShortcuts.swift'),
      'utf8',
    ),
    overwrite: true,
  });

export default withAppShortcuts;
