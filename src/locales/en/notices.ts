export const noticesStrings = {
  title: 'Notifications',
  kinds: {
    verdict: { label: 'Results', detail: 'Walks checked, targets reached' },
    challengeReminder: { label: 'Challenge reminders', detail: 'While there is time to finish' },
    syncReminder: { label: 'Unsynced steps', detail: 'Before they are too late to count' },
    chat: { label: 'Messages', detail: 'Unread chat, unless muted' },
    newSeason: { label: 'New seasons', detail: 'When a group sets one up' },
    weighInReminder: {
      label: 'Morning check-in',
      detail: 'Three times a week during a journey. Never mentions weight.',
    },
  },
  quietHours: 'Wayfellow stays quiet from {{start}} to {{end}}.',
  permission: {
    title: 'Notifications are off',
    message: 'Allow them to hear about results, reminders and messages.',
    allow: 'Allow notifications',
  },
  liveVerified: { title: 'Your walk is verified', body: '{{steps}} from your live session.' },
  liveRejected_zero: "Your live session didn't count",
  liveRejected_one: "{{steps}} from your live session didn't count",
  liveRejected_other: "{{steps}} from your live session didn't count",
  syncReminder: {
    title: "Your steps haven't synced",
    day: 'Open Wayfellow today, so that {{date}} counts for its daily challenge.',
    week: "Open Wayfellow today, or last week's steps won't count.",
  },
  syncRejected: "Some steps didn't count",
  completed: {
    daily: "Today's challenge is done",
    weekly: "This week's challenge is done",
    body_one: 'You reached {{target}} in {{groupName}}.',
    body_other: 'You reached the target in {{count}} groups.',
  },
  reminder: {
    daily: "There's still time today",
    weekly: 'The weekly challenge ends tonight',
    current: 'Open Wayfellow to sync, and see how close you are in {{groupName}}.',
    upcoming: "See how close you are to today's target.",
  },
  checkIn: { title: 'Good morning', body: 'Have a moment for your check-in?' },
  chat: {
    title: 'Your groups are talking',
    oneGroup_one: '{{value}} unread message',
    oneGroup_other: '{{value}} unread messages',
    manyGroups: 'Unread messages in {{count}} groups',
  },
  newSeason: {
    title: 'A new season in {{groupName}}',
    starts: 'It starts on {{date}}.',
    started: 'It has begun. Take a look.',
  },
} as const;
