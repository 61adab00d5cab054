export const onboardingStrings = {
  stepProgress: 'Schritt {{number}} von {{total}}',
  signOut: 'Abmelden',
  welcome: {
    tagline: 'Gemeinsam gehen.\nPrivat wiegen.',
    pitch:
      'Tägliche und wöchentliche Geh-Challenges mit deinen Freunden. Keine Fremden, kein öffentlicher Feed, und dein Gewicht bleibt deine Sache.',
    signedOutTitle: 'Du wurdest abgemeldet',
    signedOut: {
      revoked:
        'Deine Anmeldung wurde auf einem anderen Gerät beendet oder ist abgelaufen. Melde dich neu an, dann geht alles Ungesendete raus.',
      unreadable:
        'Die Anmeldung auf diesem Handy war nicht lesbar. Melde dich neu an, dann geht alles Ungesendete raus.',
    },
    invitedTitle: 'Du bist eingeladen',
    invited: 'Melde dich an, um der privaten Gruppe beizutreten.',
    signIn: 'Mit E-Mail anmelden',
    footnote: 'Neu hier? Dein Konto wird beim Anmelden erstellt.\nKostenlos, für Erwachsene ab 18.',
  },
  email: {
    eyebrow: 'Anmelden',
    title: 'Deine E-Mail-Adresse?',
    intro: 'Wir schicken dir einen Code, du brauchst kein Passwort.',
    label: 'E-Mail-Adresse',
    placeholder: 'name@example.com',
    hint: 'Andere Mitglieder sehen sie nie.',
    submit: 'Code senden',
  },
  code: {
    title: 'Schau in dein Postfach',
    intro: 'Wir haben einen achtstelligen Code an {{email}} geschickt.',
    label: 'Anmeldecode',
    hint: 'Er gilt zehn Minuten. Findest du ihn nicht, schau im Spam-Ordner nach.',
    submit: 'Anmelden',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs',
  },
  ageGate: {
    eyebrow: 'Über dich',
    title: 'Wann bist du geboren?',
    intro: 'Wayfellow ist für Erwachsene. Andere Mitglieder sehen dein Geburtsdatum nie.',
    day: 'Tag',
    month: 'Monat',
    year: 'Jahr',
    placeholders: { day: 'TT', month: 'MM', year: 'JJJJ' },
    confirmTitle: 'Bist du {{age}}?',
    confirmMessage: 'Du hast den {{date}} angegeben. Das lässt sich später nicht ändern.',
    confirm: 'Ja, ich bin {{age}}',
  },
  underAge: {
    title: 'Wayfellow ist für Erwachsene',
    message:
      'Du musst mindestens 18 sein, daher ist dieses Konto gesperrt. Dein Geburtsdatum haben wir nicht gespeichert. Schreib an {{email}}, wenn du 18 wirst, oder gleich, falls es ein Tippfehler war. Dann öffnen wir es wieder.',
    contact: 'Schreib uns',
    noMailApp: 'Auf diesem Handy ist keine Mail-App eingerichtet.',
    deleteAccount: 'Konto löschen',
  },
  disclaimer: {
    eyebrow: 'Bevor es losgeht',
    title: 'Achte auf dich und die anderen',
    medicalTitle: 'Das ist kein ärztlicher Rat',
    medical:
      'Wayfellow ist kein Medizinprodukt. Hol dir ärztlichen Rat, bevor du deine Aktivität oder dein Gewicht änderst, vor allem wenn du schwanger oder krank bist oder eine Essstörung hattest. Hör auf, wenn du dich unwohl fühlst.',
    conductTitle: 'Sei freundlich',
    conduct:
      'Keine Belästigung, kein Spam, keine anstößigen Inhalte und keine Bemerkungen über den Körper anderer. Du kannst jedes Mitglied melden oder blockieren.',
    consent: 'Wenn du fortfährst, akzeptierst du diesen Hinweis und die Community-Regeln.',
    accept: 'Akzeptieren und weiter',
  },
  name: {
    eyebrow: 'Dein Profil',
    title: 'Wie nennen dich deine Freunde?',
    intro: 'Dieser Name steht in Ranglisten und Chats.',
    label: 'Dein Name',
    hint: 'Du kannst ihn später im Profil ändern.',
  },
  health: {
    eyebrow: 'Letzter Schritt',
    title: 'Lass jede Runde zählen',
    intro: {
      ios: 'Wayfellow wertet deine Challenges mit den Schritten aus Apple Health.',
      android: 'Wayfellow wertet deine Challenges mit den Schritten aus Health Connect.',
    },
    readsTitle: 'Nur Schritte und Strecke',
    reads: 'Sonst wird nichts gelesen und nichts geschrieben.',
    groupsTitle: 'Nur für deine Gruppen',
    groups:
      'Kein Schritt verlässt dein Handy, bevor du in einer Gruppe bist oder dir ein Ziel setzt.',
    adsTitle: 'Nie für Werbung',
    ads: 'Deine Health-Daten werden weder verkauft noch für Werbung genutzt.',
    skip: 'Jetzt nicht',
  },
};
