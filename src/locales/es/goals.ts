export const goalsStrings = {
  title: 'Mi meta',
  perDay: '{{steps}} al día',
  linkDetail: 'Una meta diaria a tu medida',
  intro: {
    title: 'Tu propia meta',
    message:
      'Elige una meta diaria a tu medida. Tiene su propia racha, y con ella puedes liderar el ranking.',
    action: 'Fijar mi meta',
  },
  today: {
    progress: '{{value}} de {{goal}}',
    ofGoal: 'de {{goal}}',
    ring: '{{percent}}\u00A0% de mi meta',
    remaining: 'A {{steps}} de lograrla',
    met: 'Meta alcanzada',
  },
  streak: {
    current_one: 'Racha de meta: {{count}} día',
    current_other: 'Racha de meta: {{count}} días',
    waiting_one: 'Tu racha de meta de {{count}} día te espera',
    waiting_other: 'Tu racha de meta de {{count}} días te espera',
    none: 'Alcánzala y empieza una racha',
    away: 'Recordatorios en pausa',
    best_one: 'Récord: {{count}} día',
    best_other: 'Récord: {{count}} días',
  },
  pending: { change: '{{steps}} al día desde mañana', removal: 'Tu meta acaba esta noche' },
  suggestion: {
    first: 'Últimamente llegas a {{steps}} unos dos de cada tres días.',
    raise: 'Alcanzas tu meta casi todos los días. ¿Te animas con {{steps}}?',
    lower: 'Quizá {{steps}} al día te vayan mejor por ahora.',
    accept: 'Usar {{value}}',
  },
  sheet: {
    change: 'Cambiar mi meta',
    field: 'Meta diaria',
    unit: 'pasos',
    startsToday: 'Empieza hoy, en todos tus grupos.',
    startsTomorrow: 'Un cambio empieza mañana. Los días pasados conservan su meta.',
    visibilityTitle: 'Tus amigos la verán',
    visibility:
      'Tus grupos ven tu meta, su racha y el porcentaje que logras. Los puntos y los retos de tus grupos no cambian.',
    remove: 'Quitar mi meta',
  },
  away: {
    title: 'Ausencia',
    linkDetail: 'Pausa los recordatorios y tu meta',
    current: 'Ausente hasta el {{last}}',
    endsToday: 'Ausente hoy',
    planned: 'Ausente del {{first}} al {{last}}',
    plannedDay: 'Ausente el {{first}}',
    firstDay: 'Primer día',
    lastDay: 'Último día',
    effects:
      'Tus amigos ven «Ausente», y nadie pregunta por qué. Los recordatorios paran y tu racha de meta espera. Estos días no cuentan para la media de tu equipo, tu porcentaje de meta ni tu día habitual.',
    groupStreak:
      'Sigues ganando puntos. Tu racha en un grupo no espera: necesita el objetivo de ese grupo cada día.',
    save_one: 'Marcar {{count}} día de ausencia',
    save_other: 'Marcar {{count}} días de ausencia',
    end: 'He vuelto',
    cancel: 'Cancelar ausencia',
  },
};
