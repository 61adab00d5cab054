import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the `fetch` mode that expo-task-manager adds, since App Review rejects an unused mode.
 * List it before that plugin: mods run in reverse order.
 */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults: infoPlist } = modConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
