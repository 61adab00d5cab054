export const goalsStrings = {
  title: 'My goal',
  perDay: '{{steps}} a day',
  linkDetail: 'A daily goal that fits you',
  intro: {
    title: 'A goal of your own',
    message:
      'Choose a daily goal that fits you. It has its own streak, and you can lead the leaderboard by it.',
    action: 'Set my goal',
  },
  today: {
    progress: '{{value}} of {{goal}}',
    ofGoal: 'of {{goal}}',
    ring: '{{percent}}% of my goal',
    remaining: '{{steps}} to go',
    met: 'Goal reached',
  },
  streak: {
    current_one: '{{count}}-day goal streak',
    current_other: '{{count}}-day goal streak',
    waiting_one: 'Your {{count}}-day goal streak is waiting for you',
    waiting_other: 'Your {{count}}-day goal streak is waiting for you',
    none: 'Reach it to start a streak',
    away: 'Reminders are paused',
    best_one: 'Best: {{count}} day',
    best_other: 'Best: {{count}} days',
  },
  pending: { change: '{{steps}} a day from tomorrow', removal: 'Your goal ends tonight' },
  suggestion: {
    first: 'Lately you have reached {{steps}} on about two days in three.',
    raise: 'You reach your goal on most days. Ready for {{steps}}?',
    lower: '{{steps}} a day might suit you better for now.',
    accept: 'Use {{value}}',
  },
  sheet: {
    change: 'Change my goal',
    field: 'Daily goal',
    unit: 'steps',
    startsToday: 'It starts today, in all your groups.',
    startsTomorrow: 'A change starts tomorrow. Past days keep the goal they had.',
    visibilityTitle: 'Your friends will see it',
    visibility:
      "Your groups see your goal, its streak and your percent of it. Points and your groups' challenges stay as they are.",
    remove: 'Remove my goal',
  },
  away: {
    title: 'Time away',
    linkDetail: 'Pause reminders and your goal',
    current: 'Away until {{last}}',
    endsToday: 'Away today',
    planned: 'Away from {{first}} to {{last}}',
    plannedDay: 'Away on {{first}}',
    firstDay: 'First day',
    lastDay: 'Last day',
    effects:
      'Friends see "Away", and nobody is asked why. Reminders stop and your goal streak waits. These days are left out of your team\'s average, your percent of goal and your usual day.',
    groupStreak:
      "You still earn points. Your streak in a group doesn't wait: it needs that group's target every day.",
    save_one: 'Mark {{count}} day as away',
    save_other: 'Mark {{count}} days as away',
    end: "I'm back",
    cancel: 'Cancel time away',
  },
} as const;
