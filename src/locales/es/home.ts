export const homeStrings = {
  standing: {
    week: 'Ranking de la semana',
    championship: 'Campeonato',
    position_one: '{{rank}} de {{total}}, último día',
    position_other: '{{rank}} de {{total}}, quedan {{count}} días',
    points_one: '{{points}}, último día',
    points_other: '{{points}}, quedan {{count}} días',
    stepsToPass: '{{steps}} más hoy para superar a {{name}}',
    pointsToPass: '{{points}} más para superar a {{name}}',
    lead: '{{points}} por delante de {{name}}',
    unnamedRival: 'la siguiente persona',
    noPoints: 'Nadie tiene puntos aún. Quien sume el primero se pone en cabeza.',
  },
  friends: {
    label: 'El grupo hoy',
    progress: '{{name}}: {{percent}} del objetivo de hoy',
    everyone: 'Todos',
  },
  group: {
    rank: '{{rank}} de {{total}}',
    progress: '{{percent}} del objetivo de hoy',
    message: '{{name}}: {{text}}',
    photo: 'Foto',
    foldedMessage: 'Puede ser ofensivo',
  },
};
