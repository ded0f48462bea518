import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Corrects two changes from plugins that prebuild applies even when the app config omits them. */
const withEntitlementFixes: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    const entitlements = modConfig.modResults;
    // expo-notifications adds the push entitlement, but reminders are local.
    delete entitlements['aps-environment'];
    // expo-document-picker removes this key from `ios.entitlements`. with-build-settings.ts defines the value.
    entitlements['com.apple.developer.icloud-container-environment'] =
      '$(DUELINE_ICLOUD_ENVIRONMENT)';
    return modConfig;
  });

export default withEntitlementFixes;
