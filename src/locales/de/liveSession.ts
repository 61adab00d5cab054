export const liveSessionStrings = {
  title: 'Live-Runde',
  openSettings: 'Einstellungen öffnen',
  notification: {
    title: 'Live-Runde läuft',
    body: 'Wayfellow misst deine Strecke. Dein Standort bleibt auf diesem Handy.',
  },
  status: {
    running: 'Läuft',
    paused: 'Pausiert',
    interrupted: 'Unterbrochen',
    finished: 'Wird beendet',
  },
  noGroup: {
    title: 'Runden zählen in einer Gruppe',
    message: 'Gründe eine oder tritt einer bei, dann zählt eine Live-Runde für ihre Challenges.',
  },
  ready: {
    title: 'Bereit für eine Runde?',
    message: 'Verfolge deine Schritte live beim Gehen.',
    start: 'Losgehen',
    motionTitle: 'Schritte per Sensor',
    motionMessage: 'Erfasst deine Health-App dieselbe Runde, zählt sie trotzdem nur einmal.',
    locationTitle: 'Strecke per Standort',
    locationMessage: 'Das ist freiwillig, und deine Route verlässt dieses Handy nie.',
    lockTitle: 'Für die Tasche gemacht',
    lockMessage: 'Die Taschensperre dimmt das Display und ignoriert Berührungen.',
  },
  motion: {
    denied: {
      title: 'Kein Zugriff auf Bewegung',
      message:
        'Eine Live-Runde zählt Schritte mit dem Bewegungssensor deines Handys. Erlaube in den Einstellungen Bewegung oder körperliche Aktivität und versuch es noch einmal.',
    },
    unavailable: {
      title: 'Dieses Handy hat keinen Schrittzähler',
      message:
        'Live-Runden brauchen einen. Schritte, die eine Uhr oder ein Armband in deine Health-App schreibt, zählen trotzdem.',
    },
  },
  location: {
    title: 'Es zählen nur Schritte',
    denied: 'Erlaube den Standort in den Einstellungen, um auch Strecke und Tempo zu messen.',
    approximate:
      'Für die Strecke ist der genaue Standort nötig. Du kannst ihn in den Einstellungen einschalten.',
    disabled:
      'Der Standort ist auf diesem Handy aus. Schalt ihn ein, um auch die Strecke zu messen.',
    failed: 'Die Ortung ist nicht gestartet, daher wird die Strecke nicht gemessen.',
  },
  figures: {
    steps_one: 'Schritt',
    steps_other: 'Schritte',
    time: 'Zeit',
    distance: 'Strecke',
    pace: { km: 'Zeit pro km', mi: 'Zeit pro Meile' },
    unmeasured: '–',
  },
  target: {
    progress: 'Heute {{value}}, Ziel: {{target}}',
    reached: 'Tagesziel erreicht: {{target}}',
  },
  controls: { pause: 'Pause', resume: 'Weiter', stop: 'Stopp', finish: 'Beenden' },
  confirmStop: {
    title: 'Diese Runde beenden?',
    message: 'Sie wird geprüft und zählt dann für deine Challenges.',
    action: 'Runde beenden',
  },
  interrupted: {
    title: 'Deine Runde ist gespeichert',
    message:
      'Die Aufzeichnung wurde {{timeAgo}} unterbrochen. Mach weiter oder beende die Runde hier.',
  },
  noSteps: {
    title: 'Seit {{count}} Minuten keine Schritte',
    message:
      'Noch unterwegs? Manche Handys zählen nicht, wenn das Display aus ist. Mit der Taschensperre bleibt es an.',
  },
  tooFast: {
    title: 'Schneller als zu Fuß',
    message: 'Diese Minuten zählen nicht, der Rest deiner Runde schon.',
  },
  saveFailed: {
    title: 'Diese Runde wird nicht gespeichert',
    message:
      'Vielleicht ist der Speicher voll. Schaff etwas Platz und lass Wayfellow bis zum Schluss offen.',
  },
  lock: {
    title: 'Taschensperre',
    action: 'Sperren',
    unlock: 'Entsperren',
    hold: 'Zum Entsperren halten',
    confirm: 'Jetzt entsperren',
  },
  summary: {
    eyebrow: 'Deine Runde',
    tooFast_one: '{{count}} Minute war schneller als zu Fuß und zählt nicht.',
    tooFast_other: '{{count}} Minuten waren schneller als zu Fuß und zählen nicht.',
    withoutSteps:
      '{{count}} Minuten lang wurden keine Schritte gezählt. War dabei das Display aus, probier nächstes Mal die Taschensperre.',
    estimated: '{{distance}} sind aus deinen Schritten geschätzt, weil dort der Standort fehlte.',
    emptyTitle: 'Diesmal keine Schritte',
    emptyMessage:
      'Es gab nichts zu senden. Trag dein Handy in der Hand oder Tasche, damit es deine Schritte erkennt.',
    startAgain: 'Neu starten',
  },
  verdict: {
    pending: 'Ausstehend',
    offline: 'Auf deinem Handy gespeichert. Sie wird gesendet, sobald du online bist.',
    sending: 'Auf deinem Handy gespeichert. Sie wird gesendet, sobald der Server erreichbar ist.',
    checking: 'Wir prüfen deine Runde. Du kannst diese Seite verlassen.',
    verified: 'Bestätigt',
    verifiedMessage: 'Diese Runde zählt für deine Challenges.',
    partlyVerifiedMessage: 'Diese Runde zählt bis auf einen Teil für deine Challenges.',
    rejected: 'Nicht gezählt',
    partlyRejected: 'Der Teil, der nicht zählt',
  },
  queued: {
    title: '{{status}}: {{steps}} am {{date}}',
    failed: 'Nicht gesendet',
    discardTitle: 'Diese Runde verwerfen?',
    discardMessage: 'Sie wird endgültig von deinem Handy gelöscht.',
    discardAction: 'Runde verwerfen',
  },
  bar: {
    running: 'Live-Runde',
    paused: 'Runde pausiert',
    interrupted: 'Runde fortsetzen oder beenden',
    finished: 'Beende deine Runde',
    failed: 'Runde nicht gesendet',
    failedDetail: 'Neu senden oder verwerfen',
    open: 'Live-Runde öffnen. {{title}}. {{detail}}',
  },
};
