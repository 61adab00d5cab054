export const healthStrings = {
  rowLabel: { ios: 'Apple Health', android: 'Health Connect' },
  syncTiming: {
    ios: {
      title: 'Schritte werden beim Öffnen der App abgeglichen',
      message:
        'Öffne Wayfellow alle ein bis zwei Tage, damit die Schritte jedes Tages für seine Challenge zählen.',
    },
    android: {
      title: 'Auch im Hintergrund',
      message:
        'Wayfellow liest und sendet deine Schritte und Strecke auch bei geschlossener App, damit deine Challenges aktuell bleiben.',
    },
  },
  liveOnly: 'Nur Live-Runden nutzen',
  liveOnlyToast: 'Dann also Live-Runden. Deine Schritte kannst du jederzeit im Profil verbinden.',
  sources: {
    title: 'Was zählt deine Schritte?',
    screenTitle: 'Deine Tracker',
    detail: 'Uhr oder Tracker verbinden',
    found: 'Heute {{steps}} von {{sources}}',
    foundNone: 'Verbunden. Heute kamen noch keine Schritte an.',
    today: 'Heute gefunden',
    none: 'In den letzten zwei Wochen kam nichts an. Wähl unten deinen Tracker, um ihn zu verbinden.',
    sourceToday: 'Heute {{steps}}',
    lastSeen: 'Letzte Schritte {{timeAgo}}',
  },
  issues: {
    empty: 'Keine neuen Schritte in deiner Health-App',
    inactive: '{{source}} sendet nichts mehr',
    background: 'Schritte werden nur bei offener App abgeglichen',
  },
  missingPermissions: {
    background: {
      title: 'Kein Abgleich im Hintergrund',
      message:
        'Öffne in Health Connect „App-Berechtigungen“, „Wayfellow“ und „Zusätzlicher Zugriff“ und erlaube den Zugriff im Hintergrund. Fehlt der Schalter, öffne Wayfellow alle ein bis zwei Tage.',
    },
    distance: {
      title: 'Die Strecke ist geschätzt',
      message:
        'Sie wird aus deinen Schritten berechnet, bis du die Strecke in Health Connect erlaubst.',
    },
    pushes: {
      title: 'Schübe zählen noch nicht',
      message: 'Erlaube Wayfellow in Health Connect den Zugriff auf Rollstuhlschübe.',
    },
  },
  status: {
    granted: 'Liest Schritte und Strecke',
    notRequested: 'Nicht verbunden',
    denied: 'Aus. Nur Live-Runden zählen.',
    possiblyDenied: 'Keine Schritte in der letzten Woche',
    updateRequired: 'Health Connect fehlt oder ist veraltet',
    unavailable: 'Auf diesem Handy nicht verfügbar',
  },
  banner: {
    notRequested: {
      title: 'Zähl deine Schritte im Alltag',
      message: 'Lass Wayfellow Schritte und Strecke lesen, dann zählt jede Runde von selbst.',
      action: 'Schritte verbinden',
    },
    denied: {
      title: 'Der Health-Zugriff ist aus',
      message:
        'Schalt ihn ein, damit deine Schritte im Alltag zählen, oder zeichne jede Runde live auf.',
      action: 'Einstellungen öffnen',
    },
    possiblyDenied: {
      title: 'Der Health-Zugriff ist vielleicht aus',
      message:
        'Seit einer Woche kommen keine Schritte an. Tipp in der Health-App auf dein Bild, „Apps“ und „Wayfellow“ und schalte Schritte und Strecke ein.',
      action: 'Einstellungen öffnen',
    },
    updateRequired: {
      title: 'Du brauchst Health Connect',
      message:
        'Android teilt deine Schritte über Health Connect. Installiere oder aktualisiere es und komm dann zurück.',
      action: 'Health Connect laden',
    },
    unavailable: {
      title: 'Dieses Handy kann keine Schritte teilen',
      message: 'Du kannst trotzdem mitmachen: Zeichne jede Runde live auf.',
    },
  },
};
