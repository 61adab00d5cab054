export const homeStrings = {
  standing: {
    week: "This week's leaderboard",
    championship: 'Championship',
    position_one: '{{rank}} of {{total}}, last day',
    position_other: '{{rank}} of {{total}}, {{count}} days left',
    points_one: '{{points}}, last day',
    points_other: '{{points}}, {{count}} days left',
    stepsToPass: '{{steps}} more today to pass {{name}}',
    pointsToPass: '{{points}} more to pass {{name}}',
    lead: '{{points}} ahead of {{name}}',
    unnamedRival: 'the next person',
    noPoints: 'Nobody has scored yet. The first point takes the lead.',
  },
  friends: {
    label: 'Friends today',
    progress: "{{name}}: {{percent}} of today's target",
    everyone: 'Everyone',
  },
  group: {
    rank: '{{rank}} of {{total}}',
    progress: "{{percent}} of today's target",
    message: '{{name}}: {{text}}',
    photo: 'Photo',
    foldedMessage: 'May be offensive',
  },
} as const;
