export const healthStrings = {
  rowLabel: 'Health access',
  liveOnly: 'Use live sessions only',
  liveOnlyToast: 'Live sessions it is. You can connect your steps in Profile at any time.',
  sources: {
    title: 'What counts your steps?',
    detail: 'Link a watch or tracker',
    found: '{{steps}} today from {{sources}}',
    foundNone: 'Connected. No steps have arrived today.',
    today: 'Found today',
    none: 'Nothing has arrived in the last two weeks.',
    sourceToday: '{{steps}} today',
    lastSeen: 'Last steps {{timeAgo}}',
  },
  issues: {
    empty: 'No steps have arrived for days',
    inactive: '{{source}} has gone quiet',
    background: 'Steps sync only while the app is open',
  },
  missingPermissions: {
    background:
      'Steps sync only while Wayfellow is open. In Health Connect, open App permissions, then Wayfellow, then Additional access, and allow access in the background. If your phone has no such switch, open Wayfellow every day or two.',
    distance: "Distance isn't allowed in Health Connect, so it is estimated from your steps.",
    pushes: "Wheelchair pushes aren't allowed in Health Connect, so they don't count yet.",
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
