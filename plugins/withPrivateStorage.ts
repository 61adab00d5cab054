import {
  AndroidConfig,
  CodeGenerator,
  withAppDelegate,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB would let a full cache block the write queue. */
const ANDROID_STORAGE_LIMIT_MB = 50;

const EXCLUDE_DOCUMENTS_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/** AsyncStorage holds the cached and queued weigh-ins. */
const withAsyncStorageExcluded: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return modConfig;
  });

/** The document directory holds queued photos, and expo-file-system cannot exclude it. */
const withDocumentsExcluded: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-documents-from-backup',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

const withAndroidStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_LIMIT_MB),
    );
    return modConfig;
  });

/** Excludes the app's data from iOS backups, and raises AsyncStorage's limit on Android. */
const withPrivateStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withAsyncStorageExcluded, withDocumentsExcluded, withAndroidStorageLimit]);

export default withPrivateStorage;
