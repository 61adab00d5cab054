export const healthStrings = {
  rowLabel: { ios: 'Apple Health', android: 'Health Connect' },
  syncTiming: {
    ios: {
      title: 'Steps sync when you open the app',
      message: "Open Wayfellow every day or two, so that each day's steps count for its challenge.",
    },
    android: {
      title: 'Also in the background',
      message:
        'Wayfellow reads and sends your steps and distance to keep your challenges current, even when the app is closed.',
    },
  },
  liveOnly: 'Use live sessions only',
  liveOnlyToast: 'Live sessions it is. You can connect your steps in Profile at any time.',
  sources: {
    title: 'What counts your steps?',
    screenTitle: 'Your trackers',
    detail: 'Link a watch or tracker',
    found: '{{steps}} today from {{sources}}',
    foundNone: 'Connected. No steps have arrived today.',
    today: 'Found today',
    none: 'Nothing has arrived in the last two weeks. Choose your tracker below to link it.',
    sourceToday: '{{steps}} today',
    lastSeen: 'Last steps {{timeAgo}}',
  },
  issues: {
    empty: 'No recent steps in your health app',
    inactive: '{{source}} has gone quiet',
    background: 'Steps sync only while the app is open',
  },
  missingPermissions: {
    background: {
      title: 'Background sync is off',
      message:
        'In Health Connect, open App permissions, then Wayfellow, then Additional access, and allow access in the background. If your phone has no such switch, open Wayfellow every day or two.',
    },
    distance: {
      title: 'Distance is estimated',
      message: 'It is worked out from your steps until you allow distance in Health Connect.',
    },
    pushes: {
      title: "Pushes don't count yet",
      message: 'Allow wheelchair pushes for Wayfellow in Health Connect.',
    },
  },
  status: {
    granted: 'Reading steps and distance',
    notRequested: 'Not connected',
    denied: 'Off. Only live sessions count.',
    possiblyDenied: 'No steps found in the last week',
    updateRequired: 'Health Connect is missing or out of date',
    unavailable: 'Not available on this phone',
  },
  banner: {
    notRequested: {
      title: 'Count your everyday steps',
      message: 'Let Wayfellow read steps and distance, and every walk counts by itself.',
      action: 'Connect steps',
    },
    denied: {
      title: 'Health access is off',
      message: 'Turn it on to count your everyday steps, or record each walk live.',
      action: 'Open settings',
    },
    possiblyDenied: {
      title: 'Health access may be off',
      message:
        'No steps have arrived for a week. In the Health app, tap your picture, then Apps, then Wayfellow, and turn on steps and distance.',
      action: 'Open settings',
    },
    updateRequired: {
      title: 'Health Connect is needed',
      message:
        'Android shares your steps through Health Connect. Install or update it, then come back.',
      action: 'Get Health Connect',
    },
    unavailable: {
      title: "This phone can't share its steps",
      message: 'You can still take part: record each walk as a live session.',
    },
  },
} as const;
