export const liveSessionStrings = {
  title: 'Sesión en vivo',
  openSettings: 'Abrir Ajustes',
  notification: {
    title: 'Sesión en vivo en curso',
    body: 'Wayfellow está midiendo tu distancia. Tu ubicación no sale de este teléfono.',
  },
  status: {
    running: 'Registrando',
    paused: 'En pausa',
    interrupted: 'Interrumpida',
    finished: 'Terminando',
  },
  noGroup: {
    title: 'Los paseos cuentan en un grupo',
    message: 'Crea uno o únete a uno, y cada sesión en vivo contará para sus retos.',
  },
  ready: {
    title: '¿Salimos a caminar?',
    message: 'Mira cómo suman tus pasos mientras caminas.',
    start: 'Empezar a caminar',
    motionTitle: 'Pasos por movimiento',
    motionMessage: 'Si tu app de salud registra el mismo paseo, cuenta una sola vez.',
    locationTitle: 'Distancia por ubicación',
    locationMessage: 'Es opcional, y tu recorrido nunca sale de este teléfono.',
    lockTitle: 'Pensado para el bolsillo',
    lockMessage: 'El modo bolsillo atenúa la pantalla e ignora los toques accidentales.',
  },
  motion: {
    denied: {
      title: 'El acceso al movimiento está desactivado',
      message:
        'Una sesión en vivo cuenta los pasos con el sensor de movimiento del teléfono. Permite el movimiento o la actividad física en Ajustes y vuelve a intentarlo.',
    },
    unavailable: {
      title: 'Este teléfono no tiene podómetro',
      message:
        'Las sesiones en vivo necesitan uno. Los pasos que un reloj o una pulsera añadan a tu app de salud siguen contando.',
    },
  },
  location: {
    title: 'Solo se cuentan pasos',
    denied: 'Permite la ubicación en Ajustes para medir también la distancia y el ritmo.',
    approximate: 'La distancia necesita la ubicación exacta, que puedes activar en Ajustes.',
    disabled:
      'La ubicación está desactivada en este teléfono. Actívala para medir también la distancia.',
    failed: 'La ubicación no se ha iniciado, así que no se mide la distancia.',
  },
  figures: {
    steps_one: 'paso',
    steps_other: 'pasos',
    time: 'tiempo',
    distance: 'Distancia',
    pace: { km: 'Ritmo por km', mi: 'Ritmo por milla' },
    unmeasured: '–',
  },
  target: {
    progress: '{{value}} de {{target}} hoy',
    reached: 'Has logrado el objetivo de hoy: {{target}}',
  },
  controls: { pause: 'Pausar', resume: 'Seguir', stop: 'Parar', finish: 'Terminar' },
  confirmStop: {
    title: '¿Terminar este paseo?',
    message: 'Se comprobará y se sumará a tus retos.',
    action: 'Terminar paseo',
  },
  interrupted: {
    title: 'Tu paseo está guardado',
    message: 'El registro se detuvo {{timeAgo}}. Sigue o termina con lo que llevas.',
  },
  noSteps: {
    title: '{{count}} minutos sin pasos',
    message:
      '¿Sigues caminando? Algunos teléfonos dejan de contar con la pantalla apagada. El modo bolsillo la mantiene encendida.',
  },
  tooFast: {
    title: 'Más rápido que a pie',
    message: 'Estos minutos no contarán, pero el resto del paseo sí.',
  },
  saveFailed: {
    title: 'Este paseo no se está guardando',
    message:
      'Puede que tu teléfono no tenga espacio. Libera un poco y deja Wayfellow abierto hasta terminar.',
  },
  lock: {
    title: 'Modo bolsillo',
    action: 'Bloquear',
    unlock: 'Desbloquear',
    hold: 'Mantén pulsado para salir',
    confirm: 'Desbloquear ya',
  },
  summary: {
    eyebrow: 'Tu paseo',
    tooFast_one: '{{count}} minuto fue más rápido que a pie y no cuenta.',
    tooFast_other: '{{count}} minutos fueron más rápidos que a pie y no cuentan.',
    withoutSteps:
      'No se contaron pasos durante {{count}} minutos. Si caminabas con la pantalla apagada, prueba el modo bolsillo la próxima vez.',
    estimated: 'Donde faltaba la ubicación, hemos estimado {{distance}} con tus pasos.',
    emptyTitle: 'Esta vez no hay pasos',
    emptyMessage:
      'No había nada que enviar. Lleva el teléfono en la mano o en el bolsillo para que note tus pasos.',
    startAgain: 'Empezar de nuevo',
  },
  verdict: {
    pending: 'Pendiente',
    offline: 'Guardado en tu teléfono. Se enviará cuando vuelva la conexión.',
    sending: 'Guardado en tu teléfono. Se enviará en cuanto responda el servidor.',
    checking: 'Estamos comprobando tu paseo. Puedes salir de esta pantalla.',
    verified: 'Verificado',
    verifiedMessage: 'Este paseo cuenta para tus retos.',
    partlyVerifiedMessage: 'Este paseo cuenta para tus retos, salvo una parte.',
    rejected: 'No ha contado',
    partlyRejected: 'La parte que quedó fuera',
  },
  queued: {
    title: '{{status}}: {{steps}} el {{date}}',
    failed: 'Sin enviar',
    discardTitle: '¿Descartar este paseo?',
    discardMessage: 'Se eliminará de tu teléfono y no se puede deshacer.',
    discardAction: 'Descartar paseo',
  },
  bar: {
    running: 'Sesión en vivo',
    paused: 'Sesión en pausa',
    interrupted: 'Sigue o termina tu paseo',
    finished: 'Termina tu paseo',
    failed: 'Hay un paseo sin enviar',
    failedDetail: 'Reenvíalo o descártalo',
    open: 'Abrir sesión en vivo. {{title}}. {{detail}}',
  },
};
