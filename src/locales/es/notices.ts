export const noticesStrings = {
  title: 'Notificaciones',
  kinds: {
    verdict: { label: 'Resultados', detail: 'Paseos comprobados, objetivos logrados' },
    challengeReminder: { label: 'Recordatorios de retos', detail: 'Mientras aún estás a tiempo' },
    syncReminder: {
      label: 'Pasos sin sincronizar',
      detail: 'Antes de que dejen de contar',
    },
    chat: { label: 'Mensajes', detail: 'Chats sin leer, salvo los silenciados' },
    newSeason: { label: 'Nuevas temporadas', detail: 'Cuando un grupo crea una' },
    weighInReminder: {
      label: 'Recordatorio matinal',
      detail: 'Tres veces por semana durante un plan. Nunca menciona el peso.',
    },
  },
  quietHours: 'Wayfellow no molesta de {{start}} a {{end}}.',
  permission: {
    title: 'Las notificaciones están desactivadas',
    message: 'Permítelas para recibir resultados, recordatorios y mensajes.',
    allow: 'Permitir notificaciones',
  },
  liveVerified: { title: 'Tu paseo está verificado', body: '{{steps}} de tu sesión en vivo.' },
  liveRejected_zero: 'Tu sesión en vivo no ha contado',
  liveRejected_one: '{{steps}} de tu sesión en vivo no ha contado',
  liveRejected_other: '{{steps}} de tu sesión en vivo no han contado',
  syncReminder: {
    title: 'Tus pasos no se han sincronizado',
    day: 'Abre Wayfellow hoy para que el {{date}} cuente en su reto diario.',
    week: 'Abre Wayfellow hoy o los pasos de la semana pasada no contarán.',
  },
  syncRejected: 'Algunos pasos no han contado',
  completed: {
    daily: 'Reto de hoy completado',
    weekly: 'Reto de la semana completado',
    body_one: 'Has llegado a {{target}} en {{groupName}}.',
    body_other: 'Has logrado el objetivo en {{count}} grupos.',
  },
  reminder: {
    daily: 'Hoy aún estás a tiempo',
    weekly: 'El reto semanal acaba esta noche',
    current: 'Abre Wayfellow para sincronizar y ver cuánto te falta en {{groupName}}.',
    goal: 'Mira cuánto te falta para tu meta.',
    upcoming: 'Mira cuánto te falta para el objetivo de hoy.',
  },
  checkIn: { title: 'Buenos días', body: '¿Tienes un momento para tu rutina?' },
  chat: {
    title: 'Hay charla en tus grupos',
    oneGroup_one: '{{value}} mensaje sin leer',
    oneGroup_other: '{{value}} mensajes sin leer',
    manyGroups: 'Mensajes sin leer en {{count}} grupos',
  },
  newSeason: {
    title: 'Nueva temporada en {{groupName}}',
    starts: 'Empieza el {{date}}.',
    started: 'Ya ha empezado. Echa un vistazo.',
  },
};
