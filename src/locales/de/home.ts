export const homeStrings = {
  standing: {
    week: 'Rangliste der Woche',
    championship: 'Meisterschaft',
    position_one: '{{rank}} von {{total}}, letzter Tag',
    position_other: '{{rank}} von {{total}}, noch {{count}} Tage',
    points_one: '{{points}}, letzter Tag',
    points_other: '{{points}}, noch {{count}} Tage',
    stepsToPass: 'Heute noch {{steps}}, um {{name}} zu überholen',
    pointsToPass: 'Noch {{points}}, um {{name}} zu überholen',
    lead: '{{points}} Vorsprung auf {{name}}',
    unnamedRival: 'die nächste Person',
    noPoints: 'Noch hat niemand Punkte. Der erste bringt die Führung.',
  },
  friends: {
    label: 'Deine Gruppe heute',
    progress: '{{name}}: {{percent}} des Tagesziels',
    everyone: 'Alle',
  },
  group: {
    rank: '{{rank}} von {{total}}',
    progress: '{{percent}} des Tagesziels',
    message: '{{name}}: {{text}}',
    photo: 'Foto',
    foldedMessage: 'Könnte verletzend sein',
  },
};
