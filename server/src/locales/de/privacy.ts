const categories = [
  {
    title: 'Dein Gewicht',
    stored:
      'Deine Messungen sowie Start- und Zielgewicht jeder Gewichtsreise, bei der du mitmachst. Wenn du es einschaltest, liest die App dein Gewicht aus Apple Health oder Health Connect und sendet nur die Messungen, die du bestätigst.',
    seenBy:
      'Nur du, weder Admins noch die Moderation. Die Gruppe sieht deine Punkte und deinen Platz, wenn du mit Wertung mitmachst. Wer täglich darauf schaut, kann erkennen, wann du dich gewogen, in welchen Wochen du abgenommen und wann du dein Ziel erreicht hast. Von dir blockierte Mitglieder sehen beides nicht.',
    kept: 'Bis du sie oder dein Konto löschst. Verlässt du eine Reise, wird ihr Ziel gelöscht, und auch ihre Messungen, außer du behältst sie oder eine andere Reise nutzt sie.',
  },
  {
    title: 'Deine Aktivität',
    stored:
      'Schritte und Strecke mit ihren Zeiten und der App oder dem Gerät, das sie gemessen hat, auch wenn sie nicht gezählt haben. Außerdem dein letzter Abgleich, eine Zufallszahl für jedes Handy, das abgleicht, sowie deine Punkte, Serien, Teams, Saisonergebnisse und Applaus. Eine Live-Runde misst die Strecke mit deinem Standort, und die Koordinaten verlassen dein Handy nie.',
    seenBy:
      'Deine Gruppen sehen Schritte, Strecke, Punkte, Serie, Team, Saisonergebnisse und deinen letzten Abgleich. Ihre Feeds erwähnen deine Serien, besten Tage und Führungen, außer du schaltest das aus. Zeiten und Geräte siehst nur du. Applaus sehen nur die beiden Beteiligten.',
    kept: 'Bis du dein Konto löschst. Deine Punkte und Ergebnisse in einer Gruppe verschwinden auch, wenn die Gruppe gelöscht wird. Applaus wird nach 30 Tagen entfernt.',
  },
  {
    title: 'Dein Schrittziel und deine Abwesenheit',
    stored:
      'Jedes eigene Ziel, das du gesetzt hast, mit seinem Zeitraum, und die Tage, die du als abwesend markierst. Wir fragen nie nach dem Grund. Mit einem Ziel werden deine Schritte auch abgeglichen, wenn du in keiner Gruppe bist.',
    seenBy:
      'Deine Gruppen sehen dein Ziel, seine Serie und wie viel Prozent davon du schaffst. An einem markierten Tag sehen sie „Abwesend“, aber nicht die Tage, die du geplant hast.',
    kept: 'Bis du dein Konto löschst. Vergangene Tage behalten ihr Ziel und bleiben als abwesend markiert.',
  },
  {
    title: 'Dein Konto',
    stored:
      'E-Mail-Adresse, Name, Geburtsdatum, Zeitzonen, Einstellungen, Gruppen, wann du den Hinweis akzeptiert hast, und bei einer Sperre ihr Grund. Bist du unter 18, wird das Geburtsdatum nicht gespeichert.',
    seenBy:
      'Deine Gruppen sehen deinen Namen, ebenso alle, die dich blockiert haben. Die Moderation sieht ihn bei einer Meldung, in ihrem Protokoll und solange du gesperrt bist, und sie kann Name und Status eines Kontos über eine Adresse nachschlagen, die sie schon kennt. Unser Mailserver verarbeitet deine Adresse, um Codes zuzustellen.',
    kept: 'Bis du dein Konto löschst. Ein Code gilt zehn Minuten, eine Anmeldung 90 Tage ab der letzten Nutzung. Gegen Missbrauch zählen wir eine Stunde lang Anfragen unter unkenntlich gemachten Formen deiner Adresse und IP-Adresse und einen Tag lang, wie viel du hochlädst.',
  },
  {
    title: 'Dein Profilbild',
    stored: 'Wenn du eins hinzufügst: eine kleine Kopie ohne Standort- und Kameradaten.',
    seenBy:
      'Alle, die gerade mit dir in einer Gruppe sind, außer eine Seite hat die andere blockiert. Wirst du gemeldet, sehen es auch der Admin der Gruppe und die Moderation, die das prüfen. Wer ein Ergebnis oder einen Rückblick als Bild teilt, kann deinen Namen und dein Foto neben deine Zahlen setzen.',
    kept: 'Bis du es änderst oder entfernst, es nach einer Meldung entfernt wird oder du dein Konto löschst. Eine Meldung behält eine Kopie, bis sie abgeschlossen ist oder du dein Konto löschst.',
  },
  {
    title: 'Nachrichten und Fotos',
    stored:
      'Was du schreibst, deine Reaktionen, wie weit du gelesen hast, und deine Fotos ohne Standort und Kameradaten.',
    seenBy:
      'Die Mitglieder der Gruppe. Die Moderation sieht eine Nachricht nur, wenn eine Meldung dazu bei ihr ankommt. Eine verborgene Nachricht sieht nur, wer sie prüft.',
    kept: 'Bis du die Nachricht löschst oder die Gruppe gelöscht wird. Ein Foto, das du nie postest, wird nach 24 Stunden entfernt. Von einer gemeldeten Nachricht bleibt eine Kopie, bis die Meldung abgeschlossen ist.',
  },
  {
    title: 'Blockierungen und Meldungen',
    stored:
      'Wen du blockierst. Bei einer Meldung: von wem sie kommt, ihr Grund, ihre Notiz und eine Kopie des gemeldeten Texts und Fotos.',
    seenBy:
      'Deine Blockierungen siehst nur du. Eine Meldung liest der Admin der Gruppe, außer sie betrifft ihn, und die Moderation, sobald sie dort ankommt. Beide sehen nicht, von wem sie kommt.',
    kept: 'Eine Blockierung, bis du sie aufhebst. Notiz und Kopien einer Meldung bis zur Entscheidung, höchstens 90 Tage. Ihr Grund, von wem sie kommt und die Entscheidung bleiben gespeichert.',
  },
];

const sections = [
  {
    title: 'Apple Health und Health Connect',
    paragraphs: [
      'Mit deiner Erlaubnis liest die App Schritte und Gehstrecke auf dem iPhone aus Apple Health und auf Android aus Health Connect und sendet sie an unseren Server, um die Challenges deiner Gruppen und dein eigenes Ziel zu werten. Das tut sie auch im Hintergrund, wenn die App geschlossen ist oder nicht genutzt wird, sofern dein Handy es erlaubt. Rollstuhlschübe und Gewicht liest sie nur, wenn du das einschaltest, und das Gewicht nie im Hintergrund.',
      'Die App schreibt in keines von beiden. Gesundheitsdaten werden nie verkauft, für Werbung genutzt oder an ein anderes Unternehmen weitergegeben. Du kannst die Erlaubnis jederzeit in Apple Health oder Health Connect widerrufen.',
    ],
  },
  {
    title: 'So sind deine Daten geschützt',
    paragraphs: [
      'Alles zwischen der App und unserem Server ist mit TLS verschlüsselt. Der Server prüft bei jeder Anfrage, ob du sehen darfst, was du abrufst, und speichert Anmeldecodes und Tokens nur in unkenntlicher Form. Auf deinem Handy liegt die Anmeldung im sicheren Speicher des Systems, und die Daten der App sind von Backups ausgenommen.',
    ],
  },
  {
    title: 'Deine Kopie',
    paragraphs: [
      'Im Profil gibt es einen Export: eine ZIP-Datei mit deinen Daten und Fotos. Sie nennt kein anderes Mitglied und enthält weder Meldungen über dich noch unsere unkenntlich gemachten Anmeldecodes, Tokens und Zähler.',
      'Ein Export wird nach sieben Tagen von unserem Server entfernt, oder früher, wenn du drei neuere erstellst, eine Gewichtsreise verlässt, deinen Gewichtsverlauf oder dein Konto löschst. Bis dahin kann er eine Nachricht oder Messung enthalten, die du inzwischen gelöscht hast.',
    ],
  },
  {
    title: 'Dein Konto löschen',
    paragraphs: [
      'Du kannst dein Konto im Profil löschen oder über „Konto löschen“ unten auf unserer Website. Das löscht sofort Adresse, Name, Geburtsdatum, Aktivität, Gewichte, Fotos und Reaktionen. Deine Nachrichten bleiben unter „Gelöschtes Mitglied“, außer du löschst sie mit, und bleiben für alle verborgen, die dich blockiert hatten.',
      'Eine noch offene Meldung behält ihre Notizen und die gemeldete Nachricht samt Foto, bis sie abgeschlossen ist. Entscheidungen und Gruppenergebnisse bleiben samt Summen und Auszeichnungen gespeichert, nennen dich aber nicht mehr. Ein Team behält eine anonyme Summe der Punkte, die du ihm gebracht hast. Bei einem gesperrten Konto oder dem einer minderjährigen Person bleibt eine unkenntlich gemachte Form der Adresse, damit die Sperre hält, dazu verschlüsselt der Grund der Sperre, bis die Moderation sie aufhebt.',
    ],
  },
  {
    title: 'Die Kopie auf dem Handy',
    paragraphs: [
      'Löschen oder Abmelden in der App entfernt deine Daten von diesem Handy; beim Abmelden bleiben nur deine Einstellungen für Mitteilungen und Health-Daten. Tust du es anderswo, löscht das Handy seine Kopie bei der nächsten Verbindung, bis auf das, was es nie gesendet hat: Nachrichten, Fotos, Messungen, Entwürfe und Live-Runden. Das bleibt, bis sich dasselbe Konto wieder anmeldet oder die App deinstalliert wird.',
    ],
  },
  {
    title: 'Auf dem Server',
    paragraphs: [
      'Wer diesen Server betreibt, kann seine Datenbank lesen, auch die Gewichte. Backups können gelöschte Daten bis zu 30 Tage enthalten. Unsere Protokolle enthalten keine Adressen, Nachrichten oder Gewichte.',
    ],
  },
];

export const privacyNotice = {
  title: 'Datenschutz',
  lead: 'Deine Gruppen sehen, wie viel du gehst. Was du wiegst, sieht kein anderes Mitglied und niemand aus der Moderation. Wir verkaufen nichts über dich und nutzen weder Werbenetzwerke noch Tracking- oder Analysedienste.',
  labels: { stored: 'Gespeichert', seenBy: 'Wer es sieht', kept: 'Wie lange' },
  categories,
  sections,
};
