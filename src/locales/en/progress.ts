export const progressStrings = {
  title: 'Progress',
  link: { label: 'Your progress', detail: 'Days, streaks and friends' },
  streak: {
    current: 'Current streak',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    best_one: 'Best: {{count}} day',
    best_other: 'Best: {{count}} days',
    consistency_one: 'Completed {{completedCount}} of {{count}} day so far',
    consistency_other: 'Completed {{completedCount}} of the last {{count}} days',
    firstDay: "Reach today's target to start your first streak.",
  },
  bars: {
    title: 'Your days',
    rangeLabel: 'Days shown',
    ranges: { week: '7 days', month: '28 days' },
    empty: 'Your next walk will show here.',
    target: 'Target: {{amount}}',
    daySummary: '{{date}}: {{value}} of {{target}}.',
    thousands: '{{value}}k',
  },
  calendar: {
    title: 'Twelve weeks',
    summary_one: 'Calendar of the last twelve weeks: target reached on {{count}} day.',
    summary_other: 'Calendar of the last twelve weeks: target reached on {{count}} days.',
    levels: { completed: 'Target reached', partial: 'Part-way', rest: 'Rest' },
  },
  friends: {
    title: 'Everyone today',
    synced: 'Synced {{timeAgo}}',
    neverSynced: 'Not synced yet',
  },
} as const;
