export const leaderboardStrings = {
  periodLabel: 'Leaderboard period',
  periods: { today: 'Today', week: 'Week', season: 'Season' },
  row: {
    streak: '{{count}}-day streak',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    points_one: 'point',
    points_other: 'points',
    ofGoal: '{{percent}}% of goal',
    percent: '{{percent}}%',
    goalUnit: 'of goal',
    noGoal: 'No goal',
    weeklyPoints: '+{{points}} weekly',
    up: 'Up {{count}} since yesterday',
    down: 'Down {{count}} since yesterday',
  },
  sort: { points: 'Sorted by points', goal: 'Sorted by own goal', steps: 'Sorted by steps' },
  member: {
    fourWeeks: 'Last four weeks',
    chart: 'Steps on each of the last 28 days',
    ownChart: 'Your steps on each of the last 28 days',
    bestDay: 'Best day, {{date}}',
    streak: 'Streak (best {{best}})',
    goal: 'Own goal: {{steps}} a day',
    offline:
      "These are the latest figures on this phone. The last four weeks will load once you're connected.",
    report: 'Report',
    block: 'Block',
    cheer: 'Cheer them on',
  },
  noPoints: {
    today: 'A fresh day',
    week: 'A fresh week',
    season: 'A fresh season',
    message: 'No points yet. The first {{steps}} take the lead.',
  },
  championshipCaption: '{{dates}} · {{phase}}',
  noSeason: {
    title: 'No championship yet',
    ownerMessage: 'Start one, and every activity point counts towards it for 4 to 12 weeks.',
    memberMessage: "Once the group's owner starts one, every activity point counts towards it.",
    action: 'Go to Season',
  },
  goalScoring:
    "Each member's average percent of their own goal. A day counts for up to {{percent}}%, and days away are left out.",
  scoring:
    '{{daily}} points for the daily challenge, {{weekly}} for the weekly one, and 1 for every {{steps}}, up to {{cap}} a day.',
} as const;
