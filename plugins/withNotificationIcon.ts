import { readFileSync } from 'node:fs';
import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './withAndroidFile';

/** Adds the status bar icon of every notice. expo-location looks for the same drawable name. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withAndroidFile(config, {
    path: 'res/drawable-xxxhdpi/notification_icon.png',
    contents: readFileSync(require.resolve('../assets/notification-icon.png')),
  });

export default withNotificationIcon;
