import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Removes the push entitlement that prebuild adds for expo-notifications. Reminders are local. */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withLocalNotificationsOnly;
