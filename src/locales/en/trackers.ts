export const trackersStrings = {
  chooseTitle: 'What do you carry or wear?',
  names: {
    phone: 'This phone',
    appleWatch: 'Apple Watch',
    samsung: 'Samsung',
    fitbit: 'Fitbit or Pixel Watch',
    garmin: 'Garmin',
    other: 'Another tracker',
  },
  openStore: { ios: 'Open Apple Health', android: 'Open Health Connect' },
  lastInstruction: 'Take a short walk, then tap Check again.',
  checkAgain: 'Check again',
  guides: {
    ios: {
      phone: [
        'Open Settings, then Privacy & Security, then Motion & Fitness.',
        'Turn on Fitness Tracking and Health.',
        'In the Health app, tap your picture, then Apps, then Wayfellow, and turn everything on.',
      ],
      appleWatch: [
        'In the Health app, tap your picture, then Devices, then your watch. Under Privacy Settings, turn on Fitness Tracking.',
        'Keep the watch near this phone, with Bluetooth on. It fills the Health app by itself.',
        'In the Health app, tap your picture, then Apps, then Wayfellow, and turn everything on.',
      ],
      samsung: [
        'Recent Galaxy watches and rings pair only with Android phones, so carry this iPhone and let it count.',
        'Open Settings, then Privacy & Security, then Motion & Fitness, and turn on Fitness Tracking.',
      ],
      fitbit: [
        'Update Google Health, formerly Fitbit. Tap Connections, then Apps and services, then Apple Health.',
        'Tap Get started, and allow steps and distance.',
        'A Pixel Watch pairs only with Android phones, so carry this iPhone and let it count.',
      ],
      garmin: [
        'In Garmin Connect, open More, then Settings, then Connect Apps.',
        'Choose Apple Health, then Connect with Apple Health, and allow steps and distance.',
        'Keep Garmin Connect open while your watch syncs.',
      ],
      other: [
        "Open your tracker's app and look for Apple Health in its settings.",
        'Allow it to write steps and distance, then sync the tracker.',
      ],
    },
    android: {
      phone: [
        'In Health Connect, open App permissions, then Wayfellow, and allow everything.',
        'From Android 14, an up-to-date phone counts by itself from then on.',
        'On an older phone, use a step-counting app, and turn on Health Connect in its settings.',
      ],
      appleWatch: [
        'An Apple Watch shares only with its iPhone. Sign in to Wayfellow there with the same email address.',
        'Both phones then count for you, and a walk that both see counts once.',
      ],
      samsung: [
        'In Samsung Health, open Settings, then Health Connect.',
        'Allow Samsung Health to write steps and distance.',
        "Pull down on Samsung Health's home screen to sync.",
      ],
      fitbit: [
        'In Google Health, formerly Fitbit, tap Connections, then Partner apps.',
        'Set up syncing with your health apps, and allow steps and distance.',
        'Open Google Health near your tracker to sync.',
      ],
      garmin: [
        'In Health Connect, open App permissions, then Garmin Connect. Garmin needs Android 14 or later for this.',
        'Allow steps and distance, then sync your watch in Garmin Connect.',
      ],
      other: [
        "Open your tracker's app and look for Health Connect in its settings.",
        'Allow it to write steps and distance, then sync the tracker.',
      ],
    },
  },
  pushes: {
    label: 'Count wheelchair pushes',
    detail: "A push counts as a step. Friends aren't told.",
    liveTitle: 'Live sessions need a pedometer',
    liveMessage:
      "This phone's sensor can't feel pushes. Those that your watch records count without a session.",
  },
} as const;
