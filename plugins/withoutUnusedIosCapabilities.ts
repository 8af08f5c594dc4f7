import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes background fetch, which expo-task-manager adds, and push, which expo-notifications adds.
 * List it before those plugins: mods run in reverse order.
 */
const withoutUnusedIosCapabilities: ConfigPlugin = (config) => {
  const configWithoutFetch = withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
  return withEntitlementsPlist(configWithoutFetch, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};

export default withoutUnusedIosCapabilities;
