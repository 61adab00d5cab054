import { CodeGenerator, withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const SIGNING_SOURCE = `if (project.hasProperty('WAYFELLOW_KEYSTORE_FILE')) {
    android {
        signingConfigs {
            release {
                storeFile file(project.property('WAYFELLOW_KEYSTORE_FILE'))
                storePassword project.property('WAYFELLOW_KEYSTORE_PASSWORD')
                keyAlias project.property('WAYFELLOW_KEY_ALIAS')
                keyPassword project.property('WAYFELLOW_KEY_PASSWORD')
            }
        }
    }
}
android.buildTypes.release.signingConfig = android.signingConfigs.findByName('release')`;

/**
 * Signs a release with the key that Gradle properties name, and leaves it unsigned without them.
 * Expo's template would sign it with the debug key, which is public.
 */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'release-signing',
      src: modConfig.modResults.contents,
      newSrc: SIGNING_SOURCE,
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withReleaseSigning;
