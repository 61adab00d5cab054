export const leaderboardStrings = {
  periodLabel: 'Periodo del ranking',
  periods: { today: 'Hoy', week: 'Semana', season: 'Temporada' },
  row: {
    streak_one: 'Racha de {{count}} día',
    streak_other: 'Racha de {{count}} días',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    points_one: 'punto',
    points_other: 'puntos',
    ofGoal: '{{percent}}\u00A0% de la meta',
    percent: '{{percent}}\u00A0%',
    goalUnit: 'de la meta',
    noGoal: 'Sin meta',
    weeklyPoints: '+{{points}} semanal',
    up: 'Sube {{count}} desde ayer',
    down: 'Baja {{count}} desde ayer',
  },
  sort: { points: 'Por puntos', goal: 'Por meta propia', steps: 'Por pasos' },
  member: {
    fourWeeks: 'Últimas cuatro semanas',
    chart: 'Pasos de cada uno de los últimos 28 días',
    ownChart: 'Tus pasos de cada uno de los últimos 28 días',
    bestDay: 'Mejor día, {{date}}',
    streak: 'Racha (récord: {{best}})',
    goal: 'Meta propia: {{steps}} al día',
    offline:
      'Estas son las cifras guardadas en el teléfono. Las últimas cuatro semanas se cargarán cuando vuelva la conexión.',
    report: 'Denunciar',
    block: 'Bloquear',
    cheer: 'Dale ánimos',
  },
  noPoints: {
    today: 'Un día nuevo',
    week: 'Una semana nueva',
    season: 'Una temporada nueva',
    message: 'Aún no hay puntos. Quien dé primero {{steps}} se pone en cabeza.',
  },
  championshipCaption: '{{dates}} · {{phase}}',
  noSeason: {
    title: 'Aún no hay campeonato',
    ownerMessage:
      'Crea uno y cada punto de actividad contará durante un periodo de 4 a 12 semanas.',
    memberMessage: 'Cuando el admin del grupo cree uno, cada punto de actividad contará.',
    action: 'Ir a Temporada',
  },
  goalScoring:
    'El porcentaje medio que cada miembro logra de su propia meta. Un día cuenta hasta un {{percent}}\u00A0%, y los días de ausencia quedan fuera.',
  scoring:
    '{{daily}} puntos por el reto diario, {{weekly}} por el semanal y 1 por cada {{steps}}, hasta {{cap}} al día.',
};
