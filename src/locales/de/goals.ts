export const goalsStrings = {
  title: 'Mein Ziel',
  perDay: '{{steps}} am Tag',
  linkDetail: 'Ein tägliches Ziel, das zu dir passt',
  intro: {
    title: 'Dein eigenes Ziel',
    message:
      'Wähl ein tägliches Ziel, das zu dir passt. Es hat seine eigene Serie, und du kannst damit die Rangliste anführen.',
    action: 'Mein Ziel festlegen',
  },
  today: {
    progress: '{{value}} / {{goal}}',
    ofGoal: 'Ziel: {{goal}}',
    ring: '{{percent}}\u00A0% meines Ziels',
    remaining: 'Noch {{steps}}',
    met: 'Ziel erreicht',
  },
  streak: {
    current_one: 'Mein Ziel {{count}} Tag in Serie',
    current_other: 'Mein Ziel {{count}} Tage in Serie',
    waiting_one: 'Deine Serie von {{count}} Tag wartet auf dich',
    waiting_other: 'Deine Serie von {{count}} Tagen wartet auf dich',
    none: 'Erreiche es und starte eine Serie',
    away: 'Erinnerungen pausieren',
    best_one: 'Rekord: {{count}} Tag',
    best_other: 'Rekord: {{count}} Tage',
  },
  pending: { change: 'Ab morgen {{steps}} am Tag', removal: 'Dein Ziel endet heute Nacht' },
  suggestion: {
    first: 'Zuletzt hast du an etwa zwei von drei Tagen {{steps}} geschafft.',
    raise: 'Du erreichst dein Ziel an den meisten Tagen. Bereit für {{steps}}?',
    lower: '{{steps}} am Tag passen gerade vielleicht besser zu dir.',
    accept: '{{value}} übernehmen',
  },
  sheet: {
    change: 'Mein Ziel ändern',
    field: 'Mein tägliches Ziel',
    unit: 'Schritte',
    startsToday: 'Es gilt ab heute, in all deinen Gruppen.',
    startsTomorrow: 'Eine Änderung gilt ab morgen. Vergangene Tage behalten ihr Ziel.',
    visibilityTitle: 'Deine Freunde sehen es',
    visibility:
      'Deine Gruppen sehen dein Ziel, seine Serie und wie viel Prozent davon du schaffst. Punkte und Challenges bleiben, wie sie sind.',
    remove: 'Mein Ziel entfernen',
  },
  away: {
    title: 'Abwesenheit',
    linkDetail: 'Erinnerungen und dein Ziel pausieren',
    current: 'Abwesend bis {{last}}',
    endsToday: 'Heute abwesend',
    planned: 'Abwesend von {{first}} bis {{last}}',
    plannedDay: 'Abwesend am {{first}}',
    firstDay: 'Erster Tag',
    lastDay: 'Letzter Tag',
    effects:
      'Freunde sehen „Abwesend“, und niemand fragt nach dem Grund. Erinnerungen pausieren, und die Serie deines Ziels wartet. Diese Tage zählen nicht für den Schnitt deines Teams, deine Prozent vom Ziel und deinen üblichen Tag.',
    groupStreak:
      'Punkte bekommst du weiter. Deine Serie in einer Gruppe wartet nicht: Sie braucht jeden Tag das Ziel der Gruppe.',
    save_one: '{{count}} Tag abwesend melden',
    save_other: '{{count}} Tage abwesend melden',
    end: 'Ich bin zurück',
    cancel: 'Abwesenheit absagen',
  },
};
