export const pushWording = {
  challenges: {
    ownSteps_one: '{{value}} impulso',
    ownSteps_many: '{{value}} de impulsos',
    ownSteps_other: '{{value}} impulsos',
    estimated: 'Distancia de hoy estimada por tus impulsos: {{distance}}.',
    points: { steps: 'Impulsos' },
    sync: {
      action: 'Sincronizar impulsos',
      syncing: 'Sincronizando tus impulsos…',
      verifying: 'Pendiente: comprobando tus impulsos…',
      noneToday: 'Comprobado {{timeAgo}}. Hoy aún no hay impulsos de tu app de salud.',
      offline: 'Tus impulsos se sincronizarán cuando vuelva la conexión.',
      failedTitle: 'Tus impulsos no se han sincronizado',
    },
    rejection: { lateTitle: 'Algunos impulsos llegaron demasiado tarde' },
    receipt: {
      noSourcesToday: 'Hoy aún no ha contado nada. Sal un rato y sincroniza.',
      noSources: 'Este día no contó ningún impulso.',
      onlyLate:
        'Estos impulsos llegaron más de 48 horas después de acabar su semana, así que no dan puntos.',
      estimated: 'Estimado con los impulsos',
      estimatedDetail: 'Cada impulso sin distancia medida cuenta como {{stride}} m.',
      leftOut: {
        manualDetail: 'Solo cuentan los impulsos medidos por un dispositivo.',
        distanceDetail:
          'No cuadraba con el ritmo ni la zancada de quien camina, como en un autobús o una cinta. Los impulsos de ese rato cuentan, con una distancia estimada.',
        lateDetail:
          'Pasaron más de 48 horas desde el final del día: es tarde para el reto diario, pero cuenta para la semana y para los puntos por impulsos.',
      },
    },
  },
  common: {
    units: {
      groupSteps_one: '{{value}} paso o impulso',
      groupSteps_many: '{{value}} de pasos e impulsos',
      groupSteps_other: '{{value}} pasos e impulsos',
    },
    unreadableData: {
      liveSession:
        'Una sesión en vivo se dañó en este teléfono y puede faltar una parte. Los impulsos de tu app de salud siguen contando.',
    },
    rejectReasons: {
      cadence: 'Tiene más de 250 impulsos por minuto, y nadie se impulsa tan rápido.',
      stride: 'Su distancia no cuadra con sus impulsos.',
    },
  },
  goals: { sheet: { unit: 'impulsos' } },
  health: {
    liveOnlyToast:
      'Usarás sesiones en vivo. Puedes conectar tus impulsos en Perfil cuando quieras.',
    sources: {
      title: '¿Qué cuenta tus impulsos?',
      foundNone: 'Conectado. Hoy no han llegado impulsos.',
      lastSeen: 'Últimos impulsos {{timeAgo}}',
    },
    issues: {
      empty: 'No hay impulsos recientes en tu app de salud',
      background: 'Los impulsos solo se sincronizan con la app abierta',
    },
    missingPermissions: {
      distance: {
        message: 'Se calcula con tus impulsos hasta que permitas la distancia en Health Connect.',
      },
    },
    status: {
      granted: 'Lee impulsos y distancia',
      possiblyDenied: 'No hay impulsos en la última semana',
    },
    banner: {
      notRequested: {
        title: 'Cuenta tus impulsos de cada día',
        message:
          'Deja que Wayfellow lea impulsos y distancia, y cada paseo contará sin que hagas nada.',
        action: 'Conectar impulsos',
      },
      denied: { message: 'Actívalo para contar tus impulsos de cada día.' },
      possiblyDenied: {
        message:
          'Hace una semana que no llegan impulsos. En la app Salud, toca tu foto, Apps y Wayfellow, y activa los impulsos y la distancia.',
      },
      updateRequired: {
        message:
          'Android comparte tus impulsos mediante Health Connect. Instálalo o actualízalo y vuelve.',
      },
      unavailable: { title: 'Este teléfono no puede compartir sus impulsos' },
    },
    syncTiming: {
      ios: {
        title: 'Los impulsos se sincronizan al abrir la app',
        message:
          'Abre Wayfellow cada uno o dos días para que los impulsos de cada día cuenten en su reto.',
      },
      android: {
        message:
          'Wayfellow lee y envía tus impulsos y tu distancia para tener tus retos al día, incluso con la app cerrada.',
      },
    },
  },
  leaderboard: { member: { ownChart: 'Tus impulsos de cada uno de los últimos 28 días' } },
  motivation: {
    trail: {
      ownerPrompt: 'Elige una ruta real y cada impulso y cada paso harán avanzar a tu grupo.',
      memberPrompt:
        'Cuando el admin elija una ruta, cada impulso y cada paso harán avanzar al grupo.',
      soloHint:
        'Una ruta también se puede hacer a solas. Quien se una sumará sus pasos a tus impulsos.',
      rules:
        'Desde el {{date}}, tus impulsos verificados y los pasos de tus amigos avanzan {{stride}} m cada uno, hasta {{limit}} por persona y día. Las distancias están redondeadas y el dibujo no está a escala.',
    },
    picker: {
      confirm:
        'Desde {{start}} hasta {{end}}, cerca de {{distance}}. El grupo avanza con tus impulsos verificados y los pasos de tus amigos.',
    },
    improved: {
      building:
        'Hacen falta {{required}} días con impulsos en las cuatro semanas anteriores a esta. Cada día activo de ahora contará desde el próximo lunes.',
      steadyTitle: 'Cada impulso suma',
      rules:
        'Los días terminados de esta semana se comparan con tus días con impulsos de las cuatro anteriores. Un día habitual tiene al menos {{steps}}. Solo aparecen las mejoras, y los puntos no cambian.',
    },
    recap: {
      total: 'Pasos e impulsos del grupo',
      empty: 'Muévete esta semana y el lunes verás el total, las distinciones y tu propia semana.',
      daysWalked: 'Días de {{value}} impulsos o más',
    },
    badges: {
      note: 'Solo tú ves tus insignias. Un impulso cuenta una vez, estés en los grupos que estés.',
      goals: { distance: 'Recorre {{distance}} en total' },
    },
  },
  notices: {
    kinds: { syncReminder: { label: 'Impulsos sin sincronizar' } },
    syncReminder: {
      title: 'Tus impulsos no se han sincronizado',
      week: 'Abre Wayfellow hoy o los impulsos de la semana pasada no contarán.',
    },
    syncRejected: 'Algunos impulsos no han contado',
  },
  progress: { bars: { empty: 'Tus próximos impulsos aparecerán aquí.' } },
  trackers: { lastInstruction: 'Muévete un minuto y toca «Volver a comprobar».' },
};
