export const healthStrings = {
  rowLabel: { ios: 'Salud de Apple', android: 'Health Connect' },
  syncTiming: {
    ios: {
      title: 'Los pasos se sincronizan al abrir la app',
      message:
        'Abre Wayfellow cada uno o dos días para que los pasos de cada día cuenten en su reto.',
    },
    android: {
      title: 'También en segundo plano',
      message:
        'Wayfellow lee y envía tus pasos y tu distancia para tener tus retos al día, incluso con la app cerrada.',
    },
  },
  liveOnly: 'Usar solo sesiones en vivo',
  liveOnlyToast: 'Usarás sesiones en vivo. Puedes conectar tus pasos en Perfil cuando quieras.',
  sources: {
    title: '¿Qué cuenta tus pasos?',
    screenTitle: 'Tus dispositivos',
    detail: 'Vincula un reloj o una pulsera',
    found: '{{steps}} hoy de {{sources}}',
    foundNone: 'Conectado. Hoy no han llegado pasos.',
    today: 'Encontrado hoy',
    none: 'No ha llegado nada en las últimas dos semanas. Elige abajo tu dispositivo para vincularlo.',
    sourceToday: '{{steps}} hoy',
    lastSeen: 'Últimos pasos {{timeAgo}}',
  },
  issues: {
    empty: 'No hay pasos recientes en tu app de salud',
    inactive: '{{source}} ya no envía datos',
    background: 'Los pasos solo se sincronizan con la app abierta',
  },
  missingPermissions: {
    background: {
      title: 'No se sincroniza en segundo plano',
      message:
        'En Health Connect, abre Permisos de aplicaciones, Wayfellow y Acceso adicional, y permite el acceso en segundo plano. Si tu teléfono no tiene esa opción, abre Wayfellow cada uno o dos días.',
    },
    distance: {
      title: 'La distancia es estimada',
      message: 'Se calcula con tus pasos hasta que permitas la distancia en Health Connect.',
    },
    pushes: {
      title: 'Los impulsos aún no cuentan',
      message: 'Permite a Wayfellow leer los impulsos de silla de ruedas en Health Connect.',
    },
  },
  status: {
    granted: 'Lee pasos y distancia',
    notRequested: 'Sin conectar',
    denied: 'Desactivado. Solo cuentan las sesiones en vivo.',
    possiblyDenied: 'No hay pasos en la última semana',
    updateRequired: 'Falta Health Connect o está desactualizado',
    unavailable: 'No disponible en este teléfono',
  },
  banner: {
    notRequested: {
      title: 'Cuenta tus pasos de cada día',
      message: 'Deja que Wayfellow lea pasos y distancia, y cada paseo contará sin que hagas nada.',
      action: 'Conectar pasos',
    },
    denied: {
      title: 'Sin acceso a tus datos de salud',
      message: 'Actívalo para contar tus pasos de cada día, o registra cada paseo en vivo.',
      action: 'Abrir ajustes',
    },
    possiblyDenied: {
      title: 'Puede que falte el acceso a tus datos de salud',
      message:
        'Hace una semana que no llegan pasos. En la app Salud, toca tu foto, Apps y Wayfellow, y activa los pasos y la distancia.',
      action: 'Abrir ajustes',
    },
    updateRequired: {
      title: 'Hace falta Health Connect',
      message:
        'Android comparte tus pasos mediante Health Connect. Instálalo o actualízalo y vuelve.',
      action: 'Obtener Health Connect',
    },
    unavailable: {
      title: 'Este teléfono no puede compartir sus pasos',
      message: 'Puedes participar igual: registra cada paseo como sesión en vivo.',
    },
  },
};
