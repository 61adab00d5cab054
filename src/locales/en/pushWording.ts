/**
 * What a member who counts wheelchair pushes reads about their own activity, under the keys that it
 * overrides. Friends' figures and shared pictures stay steps.
 */
export const pushWording = {
  challenges: {
    ownSteps_one: '{{value}} push',
    ownSteps_other: '{{value}} pushes',
    estimated: '{{distance}} of today is estimated from your pushes.',
    points: { steps: 'Pushes' },
    sync: {
      action: 'Sync pushes',
      syncing: 'Syncing your pushes…',
      verifying: 'Pending: checking your pushes…',
      noneToday: 'Checked {{timeAgo}}. No pushes from your health app yet today.',
      offline: "Your pushes will sync when you're back online.",
      failedTitle: "Your pushes didn't sync",
    },
    rejection: { lateTitle: 'Some pushes arrived too late' },
    receipt: {
      noSourcesToday: 'Nothing has counted yet today. Head out for a while, then sync.',
      noSources: 'No pushes counted on this day.',
      onlyLate:
        'These pushes arrived more than 48 hours after their week ended, so they earn no points.',
      estimated: 'Estimated from pushes',
      estimatedDetail: 'Pushes without a measured distance count as {{stride}} m each.',
      leftOut: {
        manualDetail: 'Only pushes that a device measured can count.',
        distanceDetail:
          "It didn't match a walking speed or stride, as on a bus or a treadmill. Pushes made meanwhile count, with an estimated distance.",
        lateDetail:
          'That was over 48 hours after the day ended: too late for the daily challenge, but it counts for the week and for push points.',
      },
    },
  },
  common: {
    units: {
      groupSteps_one: '{{value}} step or push',
      groupSteps_other: '{{value}} steps and pushes',
    },
    unreadableData: {
      liveSession:
        'A live session was damaged on this phone, so some of it may be missing. Pushes in your health app still count.',
    },
    rejectReasons: {
      cadence: 'It has more than 250 pushes a minute, which is faster than anyone can push.',
      stride: "Its distance doesn't fit its pushes.",
    },
  },
  goals: { sheet: { unit: 'pushes' } },
  health: {
    liveOnlyToast: 'Live sessions it is. You can connect your pushes in Profile at any time.',
    sources: {
      title: 'What counts your pushes?',
      foundNone: 'Connected. No pushes have arrived today.',
      lastSeen: 'Last pushes {{timeAgo}}',
    },
    issues: {
      empty: 'No recent pushes in your health app',
      background: 'Pushes sync only while the app is open',
    },
    missingPermissions: {
      distance: {
        message: 'It is worked out from your pushes until you allow distance in Health Connect.',
      },
    },
    status: {
      granted: 'Reading pushes and distance',
      possiblyDenied: 'No pushes found in the last week',
    },
    banner: {
      notRequested: {
        title: 'Count your everyday pushes',
        message: 'Let Wayfellow read pushes and distance, and every outing counts by itself.',
        action: 'Connect pushes',
      },
      denied: { message: 'Turn it on to count your everyday pushes.' },
      possiblyDenied: {
        message:
          'No pushes have arrived for a week. In the Health app, tap your picture, then Apps, then Wayfellow, and turn on pushes and distance.',
      },
      updateRequired: {
        message:
          'Android shares your pushes through Health Connect. Install or update it, then come back.',
      },
      unavailable: { title: "This phone can't share its pushes" },
    },
    syncTiming: {
      ios: {
        title: 'Pushes sync when you open the app',
        message:
          "Open Wayfellow every day or two, so that each day's pushes count for its challenge.",
      },
      android: {
        message:
          'Wayfellow reads and sends your pushes and distance to keep your challenges current, even when the app is closed.',
      },
    },
  },
  leaderboard: { member: { ownChart: 'Your pushes on each of the last 28 days' } },
  motivation: {
    trail: {
      ownerPrompt: 'Pick a real trail, and every push and step moves your group along it.',
      memberPrompt:
        "Once your group's owner picks a trail, every push and step moves you all along it.",
      soloHint: 'A trail works on your own too. Friends who join add their steps to your pushes.',
      rules:
        "Your verified pushes and your friends' steps from {{date}} move the group {{stride}} m each, up to {{limit}} a person a day. Distances are rounded, and the drawing is not to scale.",
    },
    picker: {
      confirm:
        "{{start}} to {{end}}, about {{distance}}. Your verified pushes and your friends' steps move you along.",
    },
    improved: {
      building:
        'It takes {{required}} days with pushes in the four weeks before this one. Every active day now counts from next Monday.',
      steadyTitle: 'Every push helps',
      rules:
        "This week's finished days are compared with your own days with pushes in the previous four weeks. A usual day is at least {{steps}}. Only gains are listed, and points are not affected.",
    },
    recap: {
      total: 'Steps and pushes together',
      empty:
        'Get moving this week, and on Monday you will see the total, the standouts and your own week.',
      daysWalked: 'Days of {{value}}+ pushes',
    },
    badges: {
      note: 'Only you see your badges. A push counts once, however many groups you are in.',
      goals: { distance: 'Cover {{distance}} in total' },
    },
  },
  notices: {
    kinds: { syncReminder: { label: 'Unsynced pushes' } },
    syncReminder: {
      title: "Your pushes haven't synced",
      week: "Open Wayfellow today, or last week's pushes won't count.",
    },
    syncRejected: "Some pushes didn't count",
  },
  progress: { bars: { empty: 'Your next pushes will show here.' } },
  trackers: { lastInstruction: 'Move around for a minute, then tap Check again.' },
};
