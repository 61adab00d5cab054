export const weightStrings = {
  title: 'Gewichtsreise',
  onlyYou: 'Nur für dich',
  value: {
    kg: '{{value}}\u00A0kg',
    lb: '{{value}}\u00A0lb',
    st: '{{stones}}\u00A0st\u00A0{{pounds}}\u00A0lb',
    loss: '−{{amount}}',
    gain: '+{{amount}}',
  },
  disclaimer:
    'Wayfellow ersetzt keinen ärztlichen Rat und ist kein Medizinprodukt. Frag medizinisches Fachpersonal, was für dich richtig ist.',
  rules:
    'Eine Messung bringt 5 Punkte, bis zu dreimal pro Woche. Rückt der Wochenschnitt um bis zu {{limit}} an dein Ziel heran, gibt es 10. Dein Ziel zu erreichen bringt 50.',
  join: {
    title: 'Dein Gewicht bleibt deine Sache',
    message:
      'Punkte gibt es fürs Dranbleiben und für stetigen Fortschritt, nie für die größte Abnahme.',
    friendsTitle: 'Was die Gruppe sieht',
    rankedLabel: 'Mit Wertung',
    ranked:
      'Die Gruppe sieht Name, Punkte und Platz, nie ein Gewicht oder dein Ziel. Wer täglich auf deine Punkte schaut, kann erkennen, wann du dich gewogen, in welchen Wochen du abgenommen und wann du dein Ziel erreicht hast. Von dir blockierte Mitglieder sehen dich nicht.',
    unrankedLabel: 'Ohne Wertung',
    unranked: 'Die Gruppe sieht nichts, nicht einmal, dass du mitmachst.',
    choiceMissing: 'Wähl oben mit oder ohne Wertung.',
    goalTitle: 'Dein Ziel',
    pointsTitle: 'So gibt es Punkte',
    submit: 'Meine Reise starten',
    endedTitle: 'Diese Reise ist zu Ende',
    endedMessage: 'Bei der nächsten kannst du im Tab „Saison“ mitmachen.',
  },
  goal: {
    start: 'Startgewicht',
    goal: 'Zielgewicht',
    rule: 'Zwischen {{minimum}} und 25\u00A0% unter deinem Startgewicht.',
    range: 'Wähl ein Ziel von {{min}} bis {{max}}.',
    notBelowStart: 'Dein Ziel muss unter deinem Startgewicht liegen: von {{min}} bis {{max}}.',
    startTooLow: 'So bleibt kein Raum für ein Ziel, denn es liegt bei mindestens {{min}}.',
    ambitious:
      'Dafür wären mehr als {{limit}} pro Woche nötig. Du kannst das Ziel behalten, und auch ein sanfteres Tempo bringt jede Woche Punkte.',
    lockNote: 'Du kannst beides ändern, bis der Tag deiner ersten Messung endet.',
    sheetTitle: 'Zielgewicht ändern',
  },
  input: {
    suffix: { kg: 'kg', lb: 'lb', st: 'st lb' },
    stonesExample: 'Etwa 12 7',
    notNumber: 'Gib ein Gewicht wie {{example}} ein.',
    outOfRange: 'Gib ein Gewicht von {{min}} bis {{max}} ein.',
  },
  conflict: {
    title: 'Stimmen {{weight}}?',
    message: 'Das weicht um {{difference}} von deinen {{weight}} am {{date}} ab.',
    confirm: 'Ja, behalten',
  },
  goalReached: {
    title: 'Du hast dein Ziel erreicht',
    message: 'Das bringt {{points}}. Dein Trend folgt langsamer als die Waage.',
  },
  hero: {
    trend: 'Trend am {{date}}',
    rate: 'Pro Woche',
    goalDate: 'Etwa dann bist du am Ziel',
    noWeighIn: 'Dein Startgewicht',
    start: 'Start',
    goal: 'Ziel',
    remaining: 'Übrig',
    progress: '{{percent}} des Wegs zu deinem Ziel',
  },
  tooFast: {
    title: 'Geh es sanft an',
    message:
      'Dein Schnitt ist um mehr als {{limit}} pro Woche gesunken, daher brachte Woche {{week}} keine Punkte für Fortschritt. Ein ruhiges Tempo ist besser für deinen Körper. Passiert das öfter, hol dir ärztlichen Rat.',
  },
  outsideGroup:
    'Du bist nicht mehr in dieser Gruppe. Deine Reise kannst du weiter ansehen, exportieren oder löschen.',
  chart: {
    title: 'Dein Trend',
    weighIns: 'Messungen',
    trend: 'Trend',
    range: 'Zeitraum',
    ranges: { fortnight: '2 W', month: '1 M', quarter: '3 M', year: '1 J', all: 'Alle' },
    readout: 'Gewogen {{weight}} · Trend\u00A0{{trend}}',
    stonesAxis: '{{stones}} st {{pounds}}',
    goal: 'Ziel',
    summary_one:
      'Diagramm mit 1 Messung: am {{lastDate}} {{last}}. Dein Trend liegt bei {{trend}}.',
    summary_other:
      'Diagramm mit {{count}} Messungen: am {{firstDate}} {{first}}, am {{lastDate}} {{last}}. Dein Trend liegt bei {{trend}}.',
    summaryWithGoal: '{{summary}} Dein Ziel liegt bei {{goal}}.',
    empty: {
      scheduled: 'Alles bereit. Ab {{date}} kannst du dich wiegen.',
      active: 'Mit deiner ersten Messung beginnt dein Diagramm.',
      ended: 'Diese Reise hat keine Messungen.',
    },
  },
  points: {
    title: 'Deine Punkte',
    week: 'Woche {{week}}',
    average: 'Im Schnitt {{weight}}',
    weighIns_one: '{{count}} Messung',
    weighIns_other: '{{count}} Messungen',
    weighInsCapped: '{{count}} Messungen, 3 gewertet',
    outcomes: {
      open: 'Fortschritt zählt, wenn die Woche vorbei ist',
      empty: 'Kein Schnitt zum Vergleichen',
      progress: 'Stetiger Fortschritt zum Ziel',
      tooFast: 'Schneller als {{limit}} pro Woche',
      noLoss: 'Diese Woche nicht näher, und das ist okay',
      atGoal: 'Schon am Ziel',
      forfeited:
        'Brachte am Ende keine Punkte, und späte Änderungen an einer Woche bringen keine dazu',
    },
    finalNote: 'Das ist dein Endstand. Die Zeilen unten ergeben ihn vielleicht nicht mehr.',
    goalReached: 'Ziel erreicht',
    earned: '+{{points}}',
  },
  weighIns: {
    title: 'Messungen',
    add: 'Gewicht eintragen',
    editToday: 'Heutige Messung ändern',
    edit: 'Messung ändern',
    today: 'Heute',
    field: 'Gewicht',
    showAll: 'Alle {{count}} zeigen',
    showMore: 'Frühere zeigen',
    addMissed: 'Tag nachtragen',
    previousDay: 'Vorheriger Tag',
    nextDay: 'Nächster Tag',
    otherValue: 'Auch {{weight}}',
    states: { pending: 'Ausstehend', deleting: 'Wird gelöscht', unscored: 'Ohne Punkte' },
    scoring: {
      closed:
        'Diese Woche ist seit über 48 Stunden vorbei. Eine neue oder korrigierte Messung wird gespeichert und gezeigt, bringt aber keine Punkte.',
      final: 'Die Reise dieses Tages ist abgeschlossen. Eine Änderung gilt nur für deinen Verlauf.',
      readOnly:
        'Das Ergebnis steht fest, daher lässt sich diese Messung hier nicht korrigieren. Löschen kannst du sie.',
    },
    delete: 'Messung löschen',
    deleteTitle: 'Diese Messung löschen?',
    deleteMessage: {
      open: 'Die Messung ({{date}}) wird aus deinem Verlauf und allen Reisen gelöscht.',
      closed:
        'Die Messung ({{date}}) wird aus deinem Verlauf und allen Reisen gelöscht. Ihre Woche ist abgeschlossen: „Rückgängig“ holt die Messung zurück, aber nicht ihre Punkte.',
      final:
        'Die Messung ({{date}}) wird aus deinem Verlauf und allen Reisen gelöscht. Endergebnisse bleiben, wie sie sind.',
    },
    deleteSeveralMessage:
      '{{message}} Dieser Tag hat mehrere Werte, und „Rückgängig“ holt nur {{weight}} zurück.',
    deleted: '{{date}} gelöscht',
    undo: 'Rückgängig',
    dismiss: 'Schließen',
    deleteConfirm: 'Löschen',
    saveFailed: '{{weight}} ({{date}}) nicht gespeichert',
    deleteFailed: 'Die Messung ({{date}}) wurde nicht gelöscht',
  },
  settings: {
    title: 'Einstellungen',
    unranked: 'Ohne Wertung mitmachen',
    unrankedDetail: 'Du erscheinst nicht in der Wertung',
    rankTitle: 'In die Wertung einsteigen?',
    rankConfirm: 'Mit Wertung mitmachen',
    changeGoal: 'Zielgewicht ändern',
    goalLocked: 'Dein Zielgewicht steht fest',
    goalLockedDetail: 'Das gilt, sobald der Tag deiner ersten Messung endet',
    leave: 'Verlassen und löschen',
    leaveTitle: 'Diese Reise verlassen?',
    leaveMessage:
      'Dein Ziel und deine Punkte in dieser Reise werden gelöscht, ebenso ein bereitliegender Datenexport. Das ist endgültig.',
    keepWeighIns: 'Messungen in „Mein Gewicht“ behalten',
    keepWeighInsDetail: 'Sonst werden sie auch gelöscht, außer eine andere Reise nutzt sie',
    leaveConfirm: 'Meine Reise löschen',
    left: 'Deine Reise wurde gelöscht',
  },
  shortcut: {
    add: 'Wiegen',
    saved: 'Heute gewogen',
    pending: 'Die heutige Messung ist noch nicht gesendet',
    failed: 'Eine Messung wurde nicht gespeichert',
    joinScheduled: 'Bei der nächsten Reise mitmachen',
    openScheduled: 'Meine nächste Reise öffnen',
    scheduledDetail: 'Messungen zählen ab {{date}}',
  },
  history: {
    title: 'Mein Gewicht',
    linkDetail: 'Dein ganzer Verlauf und deine Waage',
    trendWeight: 'Trendgewicht',
    latest: 'Zuletzt',
    overall: 'Gesamt',
    emptyTitle: 'Das siehst nur du',
    emptyMessage: 'Trag dein Gewicht ein und sieh einen Trend ohne das tägliche Auf und Ab.',
    erase: 'Meinen Verlauf löschen',
    eraseTitle: 'Alle Messungen löschen?',
    eraseMessage:
      'Sie werden aus deinem Verlauf und allen Reisen gelöscht, ebenso ein bereitliegender Datenexport. Laufende Reisen verlieren ihre Punkte. Jede Reise behält Start- und Zielgewicht, bis du sie verlässt. Das ist endgültig.',
    eraseConfirm: 'Alle Messungen löschen',
    erased: 'Dein Verlauf wurde gelöscht',
  },
  scale: {
    stores: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
    switch: 'Gewicht aus {{store}} lesen',
    switchDetail: 'Nichts verlässt dieses Handy, bevor du es bestätigst',
    offerTitle: 'Heute in {{store}}',
    offerMessage: 'Der Wert bleibt auf diesem Handy, bis du ihn übernimmst.',
    offerAction: '{{weight}} übernehmen',
    import: 'Frühere Messungen übernehmen',
    searching: 'Suche läuft…',
    importTitle_one: '{{count}} Messung übernehmen?',
    importTitle_other: '{{count}} Messungen übernehmen?',
    importMessage:
      '{{store}} hat ab dem {{date}} Tage, die in deinem Verlauf fehlen. Sie werden auf unserem Server gespeichert, sind nur für dich sichtbar und bringen keine Punkte.',
    importOutliers_one:
      '{{message}} {{count}} Messung, die von jemand anderem zu sein scheint, bleibt außen vor.',
    importOutliers_other:
      '{{message}} {{count}} Messungen, die von jemand anderem zu sein scheinen, bleiben außen vor.',
    importConfirm: 'In meinen Verlauf',
    problems: {
      onlyOutliers:
        'Was in {{store}} neu ist, scheint das Gewicht von jemand anderem zu sein und bleibt außen vor.',
      denied:
        'Wayfellow darf dein Gewicht nicht lesen. Erlaube es in {{store}} und schalte das hier wieder ein.',
      unavailable:
        '{{store}} ist auf diesem Handy nicht verfügbar oder braucht ein Update. Eintippen kannst du dein Gewicht trotzdem.',
      failed:
        'Wir konnten {{store}} nicht lesen. Prüf dort, ob Wayfellow dein Gewicht lesen darf, und versuch es noch einmal.',
      empty:
        'Es gibt keine neuen Messungen. Hast du welche erwartet, prüf in {{store}}, ob Wayfellow dein Gewicht lesen darf.',
    },
  },
  list: {
    title: 'Meine Gewichtsreisen',
    formerGroup: 'Eine frühere Gruppe',
    detail: '{{dates}}\n{{phase}}',
    note: 'Deine Reisen bleiben hier, auch wenn du eine Gruppe verlässt.',
    emptyTitle: 'Noch keine Reisen',
    emptyMessage: 'Mach im Tab „Saison“ bei einer Gewichtsreise mit, dann findest du sie hier.',
    emptyAction: 'Zur Saison',
  },
};
