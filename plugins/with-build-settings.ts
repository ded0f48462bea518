import {
  type ConfigPlugin,
  IOSConfig,
  withXcodeProject,
} from 'expo/config-plugins';

/**
 * Defines project-level build settings, which every target inherits. Xcode expands them in
 * the widget extension's Info.plist and in the app's entitlements.
 */
const withBuildSettings: ConfigPlugin<{ appGroup: string }> = (
  config,
  { appGroup },
) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      project,
      project.getFirstProject().firstProject.buildConfigurationList,
    );
    for (const [, { name, buildSettings }] of configurations) {
      buildSettings.DUELINE_APP_GROUP = `"${appGroup}"`;
      buildSettings.DUELINE_ICLOUD_ENVIRONMENT =
        name === 'Release' ? 'Production' : 'Development';
      // With a source map, hermesc leaves 1.3 MB of debug information out of the bytecode.
      if (name === 'Release') {
        buildSettings.SOURCEMAP_FILE =
          '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
      }
    }
    return modConfig;
  });

export default withBuildSettings;
