export const safetyStrings = {
  reasons: {
    spam: { label: 'Spam', detail: 'Werbung, Betrug oder Nachrichtenflut' },
    harassment: { label: 'Belästigung', detail: 'Mobbing, Drohungen oder Bloßstellen' },
    inappropriate: { label: 'Unangemessen', detail: 'Sexuell, gewalttätig oder gefährlich' },
    other: { label: 'Sonstiges', detail: 'Schreib es in die Notiz' },
  },
  report: {
    messageTitle: 'Nachricht melden',
    memberTitle: '{{name}} melden',
    reasonLabel: 'Grund',
    reasonMissing: 'Wähl einen Grund.',
    noteLabel: 'Notiz (optional)',
    noteHint:
      'Der Admin der Gruppe oder unsere Moderation liest deine Notiz, ohne deinen Namen zu sehen.',
    submit: 'Meldung senden',
    thanksTitle: 'Danke',
    thanksMessage: 'Deine Meldung wird geprüft. {{name}} erfährt nicht, von wem sie kommt.',
  },
  block: {
    title: '{{name}} blockieren?',
    message:
      'Du siehst in keiner Gruppe mehr Nachrichten, Fotos, Reaktionen oder Applaus dieser Person, und ihr könnt nicht aufeinander reagieren. Sie erfährt nichts davon. Im Profil kannst du das zurücknehmen.',
    confirm: 'Blockieren',
    done: '{{name}} ist blockiert',
  },
  blocked: {
    title: 'Blockierte Mitglieder',
    intro:
      'Du siehst nicht, was diese Mitglieder posten, und sie können keiner Gruppe beitreten, in der du Admin bist. Sie erfahren nichts davon.',
    since: 'Seit {{date}}',
    unblock: 'Freigeben',
    unblockLabel: '{{name}} freigeben',
    unblocked: '{{name}} ist nicht mehr blockiert',
    emptyTitle: 'Du hast niemanden blockiert',
    emptyMessage:
      'Falls es nötig wird, öffne das Menü einer Nachricht oder die Zeile unter „Mitglieder“.',
  },
  review: {
    title: 'Meldungen',
    button_zero: 'Meldungen',
    button_one: '{{count}} offene Meldung',
    button_other: '{{count}} offene Meldungen',
    intro:
      'Meldungen sind anonym. Nach 24 Stunden ohne Antwort gehen sie auch an die Moderation von Wayfellow.',
    openTitle: 'Offen',
    hiddenTitle: 'Verborgene Nachrichten',
    emptyTitle: 'Nichts zu prüfen',
    emptyMessage: 'Meldet ein Mitglied eine Nachricht oder Person, erscheint das hier.',
    messageReported: 'Nachricht {{timeAgo}} gemeldet',
    memberReported: 'Mitglied {{timeAgo}} gemeldet',
    photo: 'Das gemeldete Foto',
    profilePhoto: 'Das Profilbild zum Zeitpunkt der Meldung',
    removePhoto: 'Foto entfernen',
    removePhotoTitle: 'Dieses Profilbild entfernen?',
    removePhotoMessage:
      'Es wird in allen Gruppen der Person endgültig gelöscht. Sie kann ein neues hinzufügen.',
    photoRemoved: 'Das gemeldete Foto ist entfernt',
    hiddenTag: 'Verborgen',
    erasedTag: 'Schon gelöscht',
    escalatedTag: 'Auch bei der Moderation',
    reasonWithNote: '{{reason}}: {{note}}',
    keepHidden: 'Verborgen lassen',
    actions: {
      hide: 'Nachricht verbergen',
      restore: 'Wieder zeigen',
      dismiss: 'Abweisen',
      remove: 'Mitglied entfernen',
      escalate: 'An Moderation senden',
    },
    results: {
      hide: 'Die Nachricht ist verborgen',
      restore: 'Die Nachricht ist wieder im Feed',
      dismiss: 'Meldung abgewiesen',
      remove: 'Mitglied entfernt. Das ist deine neue Einladung.',
      escalate: 'An die Moderation gesendet',
    },
    removeTitle: '{{name}} entfernen?',
    removeMessage:
      'Der Zugriff endet sofort. Auch die Einladung wird ersetzt, damit die Person nicht zurückkommen kann.',
    removeAndHideMessage:
      'Der Zugriff endet sofort, und die gemeldete Nachricht wird verborgen. Auch die Einladung wird ersetzt, damit die Person nicht zurückkommen kann.',
  },
};
