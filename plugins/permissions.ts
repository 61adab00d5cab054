/** What iOS shows in each permission prompt. */
export const PURPOSES = {
  readHealth:
    "Wayfellow reads your steps and walking distance to count them toward your groups' challenges. If you ask, it also reads wheelchair pushes, or your weight for a history that only you can see.",
  // The App Store requires this string of every app that links HealthKit's write calls.
  writeHealth: 'Wayfellow only reads health data. It never adds to it or changes it.',
  motion: 'Wayfellow counts your steps during a live walk.',
  location:
    'Wayfellow measures the distance of a live walk. Your location never leaves this phone.',
  pickPhoto:
    'Wayfellow uses the photos that you choose for a post, your profile or a group picture.',
  // The App Store requires this string of every app that links expo-image-picker's camera calls.
  camera:
    'Wayfellow uses the camera only if you take a photo for a post, your profile or a group picture.',
  // The share sheet's "Save Image" runs under this app's permissions.
  savePhoto: 'Wayfellow saves a card to your photos when you choose Save Image.',
};

/** Beyond those that the location plugin and the libraries' own manifests add. */
export const ANDROID_PERMISSIONS = [
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_DISTANCE',
  'android.permission.health.READ_WHEELCHAIR_PUSHES',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  'android.permission.health.READ_WEIGHT',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.POST_NOTIFICATIONS',
  // Reminders and expo-task-manager's jobs survive a restart.
  'android.permission.RECEIVE_BOOT_COMPLETED',
];

/** Declared by Expo's template or by a library, for features that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
