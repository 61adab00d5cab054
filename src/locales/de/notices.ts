export const noticesStrings = {
  title: 'Mitteilungen',
  kinds: {
    verdict: { label: 'Ergebnisse', detail: 'Geprüfte Runden, erreichte Ziele' },
    challengeReminder: { label: 'Erinnerung an Challenges', detail: 'Solange noch Zeit ist' },
    syncReminder: { label: 'Schritte ohne Abgleich', detail: 'Bevor sie nicht mehr zählen' },
    chat: { label: 'Nachrichten', detail: 'Ungelesene Chats, außer stummen' },
    newSeason: { label: 'Neue Saisons', detail: 'Wenn eine Gruppe eine plant' },
    weighInReminder: {
      label: 'Check-in am Morgen',
      detail: 'Dreimal pro Woche während einer Reise. Erwähnt nie das Gewicht.',
    },
  },
  quietHours: 'Von {{start}} bis {{end}} bleibt Wayfellow still.',
  permission: {
    title: 'Mitteilungen sind aus',
    message: 'Erlaube sie für Ergebnisse, Erinnerungen und Nachrichten.',
    allow: 'Mitteilungen erlauben',
  },
  liveVerified: { title: 'Deine Runde ist bestätigt', body: '{{steps}} aus deiner Live-Runde.' },
  liveRejected_zero: 'Deine Live-Runde hat nicht gezählt',
  liveRejected_one: '{{steps}} aus deiner Live-Runde hat nicht gezählt',
  liveRejected_other: '{{steps}} aus deiner Live-Runde haben nicht gezählt',
  syncReminder: {
    title: 'Deine Schritte sind nicht abgeglichen',
    day: 'Öffne Wayfellow heute, damit die Tages-Challenge vom {{date}} noch zählt.',
    week: 'Öffne Wayfellow heute, sonst zählen die Schritte der letzten Woche nicht.',
  },
  syncRejected: 'Einige Schritte haben nicht gezählt',
  completed: {
    daily: 'Tages-Challenge geschafft',
    weekly: 'Wochen-Challenge geschafft',
    body_one: 'Du hast in {{groupName}} {{target}} erreicht.',
    body_other: 'Du hast das Ziel in {{count}} Gruppen erreicht.',
  },
  reminder: {
    daily: 'Heute ist noch Zeit',
    weekly: 'Die Wochen-Challenge endet heute Nacht',
    current: 'Öffne Wayfellow zum Abgleich und sieh, wie weit du in {{groupName}} bist.',
    upcoming: 'Sieh nach, wie nah du dem Tagesziel bist.',
  },
  checkIn: { title: 'Guten Morgen', body: 'Kurz Zeit für deinen Check-in?' },
  chat: {
    title: 'In deinen Gruppen ist was los',
    oneGroup_one: '{{value}} ungelesene Nachricht',
    oneGroup_other: '{{value}} ungelesene Nachrichten',
    manyGroups: 'Ungelesene Nachrichten in {{count}} Gruppen',
  },
  newSeason: {
    title: 'Neue Saison in {{groupName}}',
    starts: 'Am {{date}} geht es los.',
    started: 'Sie hat begonnen. Schau rein.',
  },
};
