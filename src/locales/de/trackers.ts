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
  openStore: { ios: 'Health öffnen', android: 'Health Connect öffnen' },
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
        'Öffne in der Watch-App „Meine Watch“ und „Datenschutz“ und schalte „Fitnessprotokoll“ ein.',
        'Lass die Uhr nah bei diesem Handy und Bluetooth an. Sie füllt die Health-App von selbst.',
        'Tipp in der Health-App auf dein Bild, „Apps“ und „Wayfellow“ und schalte alles ein.',
      ],
      samsung: [
        'Neuere Galaxy-Uhren und -Ringe koppeln sich nur mit Android. Nimm also dieses iPhone mit und lass es zählen.',
        'Öffne „Einstellungen“, „Datenschutz & Sicherheit“ und „Bewegung & Fitness“ und schalte „Fitnessprotokoll“ ein.',
      ],
      fitbit: [
        'Öffne die Fitbit-App, die jetzt auch Google Health heißt, und such unter den Verbindungen nach Apple Health.',
        'Kann sie mit Apple Health teilen, erlaube Schritte und Strecke. Nicht jede Version kann das.',
        'Falls nicht, nimm dieses iPhone auf deine Runden mit und lass es zählen.',
      ],
      garmin: [
        'Öffne in Garmin Connect „Mehr“, „Einstellungen“ und „Verbundene Apps“.',
        'Wähl Apple Health und erlaube Schritte und Strecke.',
        'Lass Garmin Connect offen, während deine Uhr abgleicht.',
      ],
      other: [
        'Öffne die App deines Trackers und such in den Einstellungen nach Apple Health.',
        'Erlaube ihr, Schritte und Strecke zu schreiben, und gleich den Tracker ab.',
      ],
    },
    android: {
      phone: [
        'Installiere alle Google Play-Systemupdates. Ab Android 14 zählt das Handy dann von selbst.',
        'Nutz auf einem älteren Handy eine Schrittzähler-App und schalte dort Health Connect ein.',
        'Öffne in Health Connect „App-Berechtigungen“ und „Wayfellow“ und erlaube alles.',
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
        'Öffne in der Fitbit-App, die jetzt auch Google Health heißt, deine Geräte und dann „Health Connect“.',
        'Schalte den Abgleich ein und erlaube Schritte und Strecke.',
        'Zieh zum Abgleichen den Tab „Heute“ nach unten.',
      ],
      garmin: [
        'Öffne in Garmin Connect „Mehr“ und „Einstellungen“ und such nach Health Connect.',
        'Erlaube Schritte und Strecke und gleich deine Uhr ab.',
      ],
      other: [
        'Öffne die App deines Trackers und such in den Einstellungen nach Health Connect.',
        'Erlaube ihr, Schritte und Strecke zu schreiben, und gleich den Tracker ab.',
      ],
    },
  },
  pushes: {
    label: 'Rollstuhlschübe zählen',
    detail: 'Ein Schub zählt als Schritt. Freunde erfahren es nicht.',
    liveTitle: 'Live-Runden brauchen einen Schrittzähler',
    liveMessage:
      'Der Sensor dieses Handys erkennt keine Schübe. Was deine Uhr erfasst, zählt auch ohne Live-Runde.',
  },
};
