import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './withAndroidFile';

const ACTIVITY_NAME = '.HealthPrivacyActivity';
const ALIAS_NAME = '.HealthPermissionUsageActivity';

/** Android 13 and earlier. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': ACTIVITY_NAME,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Android 14 and later. */
const ALIAS = {
  $: {
    'android:name': ALIAS_NAME,
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  } as const,
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function buildActivitySource(packageName: string, privacyUrl: string): string {
  return `package ${AndroidConfig.Package.kotlinSanitized(packageName)}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class HealthPrivacyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${JSON.stringify(privacyUrl)})))
    finish()
  }
}
`;
}

/** Prebuild also runs on a manifest that already has the entry. */
function upsertEntry<Entry extends { $?: { 'android:name'?: string } }>(
  entries: Entry[] = [],
  entry: Entry,
): Entry[] {
  const name = entry.$?.['android:name'];
  return [...entries.filter(({ $ }) => $?.['android:name'] !== name), entry];
}

/**
 * Opens the privacy page from Health Connect's permission prompt. The library's own plugin sends
 * that intent to the main activity, which would open on Home and close the prompt above it.
 */
const withHealthPrivacyActivity: ConfigPlugin<{ privacyUrl: string }> = (
  config,
  { privacyUrl },
) => {
  const packageName = config.android?.package;
  if (!packageName) throw new Error('withHealthPrivacyActivity needs android.package');

  const configWithSource = withAndroidFile(config, {
    path: `java/${packageName.replaceAll('.', '/')}/HealthPrivacyActivity.kt`,
    contents: buildActivitySource(packageName, privacyUrl),
  });
  return withAndroidManifest(configWithSource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertEntry(application.activity, ACTIVITY);
    application['activity-alias'] = upsertEntry(application['activity-alias'], ALIAS);
    return modConfig;
  });
};

export default withHealthPrivacyActivity;
