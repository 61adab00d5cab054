export const pushWording = {
  challenges: {
    ownSteps_one: '{{value}} Schub',
    ownSteps_other: '{{value}} Schübe',
    estimated: '{{distance}} von heute sind aus deinen Schüben geschätzt.',
    points: { steps: 'Schübe' },
    sync: {
      action: 'Schübe abgleichen',
      syncing: 'Deine Schübe werden abgeglichen…',
      verifying: 'Ausstehend: Deine Schübe werden geprüft…',
      noneToday: 'Heute noch keine Schübe aus deiner Health-App. Stand: {{timeAgo}}.',
      offline: 'Deine Schübe werden abgeglichen, sobald du online bist.',
      failedTitle: 'Deine Schübe wurden nicht abgeglichen',
    },
    rejection: { lateTitle: 'Einige Schübe kamen zu spät' },
    receipt: {
      noSourcesToday:
        'Heute hat noch nichts gezählt. Dreh eine Runde und starte dann den Abgleich.',
      noSources: 'An diesem Tag haben keine Schübe gezählt.',
      onlyLate:
        'Diese Schübe kamen über 48 Stunden nach dem Ende ihrer Woche an und bringen keine Punkte.',
      estimated: 'Aus Schüben geschätzt',
      estimatedDetail: 'Schübe ohne gemessene Strecke zählen je {{stride}} m.',
      leftOut: {
        manualDetail: 'Es zählen nur Schübe, die ein Gerät gemessen hat.',
        distanceDetail:
          'Tempo oder Strecke passten nicht zu deinen Schüben, etwa im Bus. Die Schübe aus dieser Zeit zählen, mit geschätzter Strecke.',
        lateDetail:
          'Das war über 48 Stunden nach Tagesende: zu spät für die Tages-Challenge, aber es zählt für die Woche und bringt Punkte für Schübe.',
      },
    },
  },
  common: {
    units: {
      groupSteps_one: '{{value}} Schritt oder Schub',
      groupSteps_other: '{{value}} Schritte und Schübe',
    },
    unreadableData: {
      liveSession:
        'Eine Live-Runde wurde auf diesem Handy beschädigt, ein Teil fehlt vielleicht. Schübe aus deiner Health-App zählen trotzdem.',
    },
    rejectReasons: {
      cadence: 'Es sind über 250 Schübe pro Minute, so schnell schafft das niemand.',
      stride: 'Die Strecke passt nicht zu den Schüben.',
    },
  },
  goals: { sheet: { unit: 'Schübe' } },
  health: {
    liveOnlyToast: 'Dann also Live-Runden. Deine Schübe kannst du jederzeit im Profil verbinden.',
    sources: {
      title: 'Was zählt deine Schübe?',
      foundNone: 'Verbunden. Heute kamen noch keine Schübe an.',
      lastSeen: 'Letzte Schübe {{timeAgo}}',
    },
    issues: {
      empty: 'Keine neuen Schübe in deiner Health-App',
      background: 'Schübe werden nur bei offener App abgeglichen',
    },
    missingPermissions: {
      distance: {
        message:
          'Sie wird aus deinen Schüben berechnet, bis du die Strecke in Health Connect erlaubst.',
      },
    },
    status: {
      granted: 'Liest Schübe und Strecke',
      possiblyDenied: 'Keine Schübe in der letzten Woche',
    },
    banner: {
      notRequested: {
        title: 'Zähl deine Schübe im Alltag',
        message: 'Lass Wayfellow Schübe und Strecke lesen, dann zählt jede Runde von selbst.',
        action: 'Schübe verbinden',
      },
      denied: { message: 'Schalt ihn ein, damit deine Schübe im Alltag zählen.' },
      possiblyDenied: {
        message:
          'Seit einer Woche kommen keine Schübe an. Tipp in der Health-App auf dein Bild, „Apps“ und „Wayfellow“ und schalte Schübe und Strecke ein.',
      },
      updateRequired: {
        message:
          'Android teilt deine Schübe über Health Connect. Installiere oder aktualisiere es und komm dann zurück.',
      },
      unavailable: { title: 'Dieses Handy kann keine Schübe teilen' },
    },
    syncTiming: {
      ios: {
        title: 'Schübe werden beim Öffnen der App abgeglichen',
        message:
          'Öffne Wayfellow alle ein bis zwei Tage, damit die Schübe jedes Tages für seine Challenge zählen.',
      },
      android: {
        message:
          'Wayfellow liest und sendet deine Schübe und Strecke auch bei geschlossener App, damit deine Challenges aktuell bleiben.',
      },
    },
  },
  leaderboard: { member: { ownChart: 'Deine Schübe an jedem der letzten 28 Tage' } },
  motivation: {
    trail: {
      ownerPrompt:
        'Wähl einen echten Wanderweg, und jeder Schub und Schritt bringt deine Gruppe voran.',
      memberPrompt: 'Sobald euer Admin einen Weg wählt, bringt euch jeder Schub und Schritt voran.',
      soloHint: 'Du kannst auch allein wandern. Wer dazukommt, ergänzt deine Schübe mit Schritten.',
      rules:
        'Ab {{date}} bringen deine bestätigten Schübe und die Schritte der anderen die Gruppe je {{stride}} m weiter, höchstens {{limit}} pro Person und Tag. Die Strecken sind gerundet, die Zeichnung ist nicht maßstabsgetreu.',
    },
    picker: {
      confirm:
        'Von {{start}} bis {{end}}, etwa {{distance}}. Deine bestätigten Schübe und die Schritte der anderen bringen euch voran.',
    },
    improved: {
      building:
        'Dafür braucht es {{required}} Tage mit Schüben in den vier Vorwochen. Jeder aktive Tag ab jetzt zählt vom nächsten Montag an.',
      steadyTitle: 'Jeder Schub hilft',
      rules:
        'Die vollen Tage dieser Woche werden mit deinen Tagen mit Schüben aus den vier Wochen davor verglichen. Ein üblicher Tag hat mindestens {{steps}}. Die Liste zeigt nur Steigerungen und ändert keine Punkte.',
    },
    recap: {
      total: 'Schritte und Schübe zusammen',
      empty:
        'Sei diese Woche aktiv, dann siehst du am Montag die Summe, die Auszeichnungen und deine eigene Woche.',
      daysWalked: 'Tage ab {{value}} Schüben',
    },
    badges: {
      note: 'Nur du siehst deine Abzeichen. Ein Schub zählt einmal, egal in wie vielen Gruppen du bist.',
      goals: { distance: 'Leg insgesamt {{distance}} zurück' },
    },
  },
  notices: {
    kinds: { syncReminder: { label: 'Schübe ohne Abgleich' } },
    syncReminder: {
      title: 'Deine Schübe sind nicht abgeglichen',
      week: 'Öffne Wayfellow heute, sonst zählen die Schübe der letzten Woche nicht.',
    },
    syncRejected: 'Einige Schübe haben nicht gezählt',
  },
  progress: { bars: { empty: 'Deine nächsten Schübe erscheinen hier.' } },
  trackers: { lastInstruction: 'Beweg dich eine Minute und tipp dann auf „Erneut prüfen“.' },
};
