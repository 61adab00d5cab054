export const trackersStrings = {
  chooseTitle: 'Was hast du dabei?',
  names: {
    phone: 'Dieses Handy',
    appleWatch: 'Apple Watch',
    samsung: 'Samsung',
    fitbit: 'Fitbit oder Pixel Watch',
    garmin: 'Garmin',
    other: 'Anderer Tracker',
  },
  openStore: { ios: 'Apple Health öffnen', android: 'Health Connect öffnen' },
  lastInstruction: 'Geh ein Stück und tipp dann auf „Erneut prüfen“.',
  checkAgain: 'Erneut prüfen',
  guides: {
    ios: {
      phone: [
        'Öffne „Einstellungen“, „Datenschutz & Sicherheit“ und „Bewegung & Fitness“.',
        'Schalte „Fitnessprotokoll“ und „Health“ ein.',
        'Tipp in der Health-App auf dein Bild, „Apps“ und „Wayfellow“ und schalte alles ein.',
      ],
      appleWatch: [
        'Tipp in der Health-App auf dein Bild, „Geräte“ und deine Uhr. Schalte in den Einstellungen zum Datenschutz „Fitnessprotokoll“ ein.',
        'Lass die Uhr nah bei diesem Handy und Bluetooth an. Sie füllt die Health-App von selbst.',
        'Tipp in der Health-App auf dein Bild, „Apps“ und „Wayfellow“ und schalte alles ein.',
      ],
      samsung: [
        'Neuere Galaxy-Uhren und -Ringe koppeln sich nur mit Android. Nimm also dieses iPhone mit und lass es zählen.',
        'Öffne „Einstellungen“, „Datenschutz & Sicherheit“ und „Bewegung & Fitness“ und schalte „Fitnessprotokoll“ ein.',
      ],
      fitbit: [
        'Aktualisiere Google Health, früher Fitbit. Tipp auf „Verbindungen“, „Apps und Dienste“ und „Apple Health“.',
        'Starte die Einrichtung und erlaube Schritte und Strecke.',
        'Eine Pixel Watch koppelt sich nur mit Android. Nimm also dieses iPhone mit und lass es zählen.',
      ],
      garmin: [
        'Öffne in Garmin Connect „Mehr“, „Einstellungen“ und „Apps verbinden“.',
        'Wähl Apple Health, verbinde es und erlaube Schritte und Strecke.',
        'Lass Garmin Connect offen, während deine Uhr abgleicht.',
      ],
      other: [
        'Öffne die App deines Trackers und such in den Einstellungen nach Apple Health.',
        'Erlaube ihr, Schritte und Strecke zu schreiben, und gleich den Tracker ab.',
      ],
    },
    android: {
      phone: [
        'Öffne in Health Connect „App-Berechtigungen“ und „Wayfellow“ und erlaube alles.',
        'Ab Android 14 zählt ein aktuelles Handy von da an selbst.',
        'Nutz auf einem älteren Handy eine Schrittzähler-App und schalte dort Health Connect ein.',
      ],
      appleWatch: [
        'Eine Apple Watch teilt nur mit ihrem iPhone. Melde dich dort mit derselben E-Mail-Adresse bei Wayfellow an.',
        'Dann zählen beide Handys für dich, und eine Runde, die beide erfassen, zählt einmal.',
      ],
      samsung: [
        'Öffne in Samsung Health „Einstellungen“ und „Health Connect“.',
        'Erlaube Samsung Health, Schritte und Strecke zu schreiben.',
        'Zieh zum Abgleichen die Startseite von Samsung Health nach unten.',
      ],
      fitbit: [
        'Tipp in Google Health, früher Fitbit, auf „Verbindungen“ und „Partner-Apps“.',
        'Richte den Abgleich mit deinen Health-Apps ein und erlaube Schritte und Strecke.',
        'Öffne Google Health zum Abgleichen in der Nähe deines Trackers.',
      ],
      garmin: [
        'Öffne in Health Connect „App-Berechtigungen“ und „Garmin Connect“. Garmin braucht dafür Android 14 oder neuer.',
        'Erlaube Schritte und Strecke und gleich deine Uhr in Garmin Connect ab.',
      ],
      other: [
        'Öffne die App deines Trackers und such in den Einstellungen nach Health Connect.',
        'Erlaube ihr, Schritte und Strecke zu schreiben, und gleich den Tracker ab.',
      ],
    },
  },
  pushes: {
    label: 'Schübe im Rollstuhl zählen',
    detail: 'Ein Schub zählt als Schritt. Die anderen erfahren es nicht.',
    liveTitle: 'Live-Runden brauchen einen Schrittzähler',
    liveMessage:
      'Der Sensor dieses Handys erkennt keine Schübe. Was deine Uhr erfasst, zählt auch ohne Live-Runde.',
  },
};
