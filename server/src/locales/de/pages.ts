export const pages = {
  footer: {
    privacy: 'Datenschutz',
    rules: 'Community-Regeln',
    contact: 'Kontakt',
    deletion: 'Konto löschen',
  },
  fields: { email: 'E-Mail-Adresse', code: 'Achtstelliger Code' },
  goToStart: 'Zur Startseite',
  error: { title: 'Das hat nicht geklappt' },
  notFound: {
    title: 'Seite nicht gefunden',
    lead: 'Unter dieser Adresse gibt es nichts. Hast du eine Einladung bekommen, lass dir den Link noch einmal schicken.',
  },
  home: {
    title: 'Gemeinsam gehen',
    heading: 'Gemeinsam gehen. Privat wiegen.',
    lead: 'Tägliche und wöchentliche Geh-Challenges für dich und deine Freunde. Kein öffentlicher Feed, keine Fremden.',
    stepsHeading: 'Jeder echte Schritt zählt, einmal',
    steps:
      'Die Schritte kommen aus den Health-Daten deines Handys oder einer Live-Runde und werden geprüft, bevor sie Punkte bringen.',
    weightHeading: 'Dein Gewicht bleibt deine Sache',
    weight:
      'Bei einer Gewichtsreise sieht die Gruppe deine Punkte und deinen Platz, aber nie ein Gewicht.',
    note: 'Wayfellow ist kostenlos und für Erwachsene ab 18. Die App ersetzt keinen ärztlichen Rat und ist kein Medizinprodukt.',
  },
  downloads: {
    ios: 'Fürs iPhone laden',
    android: 'Für Android laden',
    noIos: 'Fürs iPhone gibt es hier noch keinen Download.',
    noAndroid: 'Für Android gibt es hier noch keinen Download.',
    testFlight:
      'Aufs iPhone kommt Wayfellow über Apples kostenlose App TestFlight. Der Link zeigt dir, wie.',
    apk: 'Öffne auf Android die geladene Datei. Vielleicht musst du Installationen aus deinem Browser erlauben.',
  },
  invite: {
    title: 'Du bist eingeladen',
    heading: 'Du bist zum Mitgehen eingeladen',
    lead: 'Jemand möchte dich in einer privaten Gruppe auf Wayfellow dabeihaben.',
    code: 'Dein Einladungscode',
    open: 'In Wayfellow öffnen',
    incompleteHeading: 'Dieser Link ist unvollständig',
    incomplete: 'Lass dir den Link oder den achtstelligen Code noch einmal schicken.',
    newHeading: 'Neu bei Wayfellow?',
    install:
      'Installiere die App und tipp noch einmal auf den Link, oder wähl in der App „Mit Code beitreten“.',
    askFriend:
      'Frag die Person, die dich eingeladen hat, wie du Wayfellow bekommst, und tipp dann noch einmal auf den Link.',
    contact: 'Schreib uns',
    note: 'Die Gruppe sieht deinen Namen, tägliche Schritte, Strecke, Punkte, Serie und deinen letzten Abgleich, dazu Profilbild, Schrittziel und Abwesenheit, wenn du sie angibst. Dein Gewicht sieht sie nie. Wayfellow ist kostenlos und für Erwachsene ab 18.',
  },
  contact: {
    title: 'Kontakt',
    lead: 'Fragen, Fehler, Anfragen zum Datenschutz und Einsprüche gehen alle an eine Adresse.',
    mailHeading: 'Per E-Mail',
    mail: 'Schreib von der Adresse, mit der du dich anmeldest, damit wir dein Konto finden. Wir fragen nie nach deinem Gewicht oder einem Anmeldecode.',
    write: 'Schreib uns',
    tipsHeading: 'Schneller in der App',
    tips: [
      'Um jemanden zu melden oder zu blockieren, öffne das Menü einer Nachricht oder die Zeile unter „Mitglieder“.',
      'Für eine Kopie deiner Daten oder zum Löschen deines Kontos öffne dein Profil.',
      'Ohne die App kannst du <a href="/delete-account">dein Konto hier löschen</a>.',
    ],
    note: 'Wir können keinen ärztlichen Rat geben. Wähl im Notfall den Notruf.',
  },
  privacy: {
    onlyYou: 'Nur für dich',
    questions: 'Fragen gehen an <a href="mailto:{{email}}">{{email}}</a>.',
  },
  rules: {
    title: 'Community-Regeln',
    lead: 'Du akzeptierst sie bei der Registrierung zusammen mit dem Gesundheitshinweis. Sie gelten für Nachrichten, Fotos und die Namen von Personen und Gruppen.',
    items: [
      '<strong>Sei freundlich.</strong> Keine Belästigung, keine Drohungen, kein Hass und kein Spott über Körper, Gewicht oder Tempo.',
      '<strong>Gefährde niemanden.</strong> Ermutige nicht zu Hungern, Erbrechen, Selbstverletzung oder Sport trotz Verletzung.',
      '<strong>Bleib anständig.</strong> Keine sexuellen, gewalttätigen oder illegalen Inhalte.',
      '<strong>Achte die Privatsphäre.</strong> Dräng niemanden, das Gewicht zu nennen, und gib nichts weiter, was andere teilen.',
      '<strong>Kein Spam.</strong> Keine Werbung, kein Verkauf, kein Betrug.',
      '<strong>Geh deine eigenen Schritte.</strong> Täusch keine Aktivität vor und gib dich nicht als jemand anderes aus.',
      '<strong>Nur für Erwachsene.</strong> Du musst mindestens 18 sein.',
    ],
    breachHeading: 'Wenn jemand dagegen verstößt',
    breach: [
      'Öffne das Menü einer Nachricht oder eines Mitglieds und wähl „Melden“ oder „Blockieren“. Die Person erfährt von beidem nichts, und der Admin der Gruppe erfährt nie, wer gemeldet hat.',
      'Zuerst prüft der Admin eine Meldung. Zu unserer Moderation kommt sie, wenn der Admin sie weitergibt, wenn sie den Admin betrifft, wenn drei Personen dieselbe Nachricht melden oder nach 24 Stunden ohne Antwort. Die Moderation kann Inhalte verbergen und Konten sperren.',
      'Für einen Einspruch gegen eine Entscheidung schreib an <a href="mailto:{{email}}">{{email}}</a>.',
    ],
  },
  deletion: {
    title: 'Konto löschen',
    lead: 'Gib die Adresse ein, mit der du dich anmeldest, und wir schicken dir einen Code. Gelöscht wird erst, wenn du ihn eingibst.',
    sendCode: 'Code senden',
    exportNote:
      'Möchtest du vorher eine Kopie deiner Daten? Öffne in der App dein Profil und wähl „Daten exportieren“.',
    codeHeading: 'Schau in dein Postfach',
    codeSent: 'Wir haben einen Code an {{email}} geschickt. Er gilt zehn Minuten.',
    unknownAddress: 'deine Adresse',
    warning:
      'Name, Adresse, Aktivität, Gewichte, Fotos und Reaktionen werden sofort und endgültig gelöscht. Wo du Admin bist, übernimmt, wer am längsten dabei ist. Deine Nachrichten bleiben unter „Gelöschtes Mitglied“, außer du setzt das Häkchen.',
    eraseMessages: 'Auch meine Texte löschen',
    confirm: 'Mein Konto löschen',
    newCode: 'Neuen Code anfordern',
  },
  deleted: {
    title: 'Konto gelöscht',
    heading: 'Erledigt',
    status: 'Wayfellow hat kein Konto mehr für {{email}}.',
    lead: 'Deinstalliere die App, um ihre Kopie von deinem Handy zu entfernen. Hast du dich mit einer anderen Adresse registriert, <a href="/delete-account">wiederhole das mit ihr</a>.',
  },
};
