const categories = [
  {
    title: 'Tu peso',
    stored:
      'Tus pesajes, y tu peso inicial y tu meta de cada plan de peso al que te unes. Si lo activas, la app lee tu peso de Salud de Apple o de Health Connect y envía solo los pesajes que confirmas.',
    seenBy:
      'Solo tú: ni los admins ni el equipo de moderación. El grupo ve tus puntos y tu puesto si eliges participar con clasificación. Quien los mire a diario puede deducir qué días te pesaste, qué semanas bajaste de peso y cuándo alcanzaste tu meta. Las personas que has bloqueado no ven ninguna de las dos cosas.',
    kept: 'Hasta que los borres o elimines tu cuenta. Al salir de un plan se borra su meta, y también sus pesajes, salvo que los conserves o los use otro plan.',
  },
  {
    title: 'Tu actividad',
    stored:
      'Los pasos y la distancia, con sus horas y la app o el dispositivo que los midió, incluidos los que no contaron. También cuándo sincronizaste por última vez, un número aleatorio por cada teléfono que sincroniza, y tus puntos, rachas, equipos, resultados de temporada y ánimos. Una sesión en vivo usa tu ubicación para medir la distancia, y las coordenadas nunca salen de tu teléfono.',
    seenBy:
      'Tus grupos ven tus pasos, distancia, puntos, racha, equipo y resultados de temporada, y cuándo sincronizaste por última vez. Sus muros mencionan tus rachas, tus mejores días y cuándo te pones en cabeza, salvo que lo desactives. Solo tú ves las horas y los dispositivos. Un ánimo lo ven quien lo envía y quien lo recibe.',
    kept: 'Hasta que elimines tu cuenta. Tus puntos y resultados de un grupo también desaparecen si se elimina ese grupo. Los ánimos se borran a los 30 días.',
  },
  {
    title: 'Tu meta de pasos y tus ausencias',
    stored:
      'Cada meta diaria que has fijado, con sus fechas, y los días que marcas como ausencia. Nunca preguntamos por qué te ausentas. Con una meta, tus pasos se sincronizan aunque no estés en ningún grupo.',
    seenBy:
      'Tus grupos ven tu meta, su racha y el porcentaje que logras. Ven «Ausente» en un día que has marcado, pero no los días que tienes previstos.',
    kept: 'Hasta que elimines tu cuenta. Los días pasados conservan su meta y su marca de ausencia.',
  },
  {
    title: 'Tu cuenta',
    stored:
      'Tu correo, nombre, fecha de nacimiento, zonas horarias, ajustes y grupos, cuándo aceptaste el aviso y, si se suspende tu cuenta, el motivo. Si tienes menos de 18 años, la fecha de nacimiento no se guarda.',
    seenBy:
      'Tus grupos ven tu nombre, y también quien te haya bloqueado. El equipo de moderación lo ve en una denuncia, en su registro y mientras tu cuenta está suspendida, y puede consultar el nombre y el estado de una cuenta con una dirección que ya conozca. Nuestro servidor de correo trata tu dirección para entregar los códigos.',
    kept: 'Hasta que elimines tu cuenta. Un código dura diez minutos, y una sesión, 90 días desde su último uso. Para limitar los abusos, contamos durante una hora las solicitudes bajo formas codificadas de tu dirección y tu dirección IP, y durante un día cuánto subes.',
  },
  {
    title: 'Tu foto de perfil',
    stored: 'Si añades una: una copia pequeña, sin la ubicación ni los datos de la cámara.',
    seenBy:
      'Quienes están ahora en un grupo contigo, salvo que haya un bloqueo en cualquier sentido. Si te denuncian, también la ven el admin del grupo y el equipo de moderación al revisarlo. Quien comparte un resultado o un resumen como imagen puede poner tu nombre y tu foto junto a tus cifras.',
    kept: 'Hasta que la cambies o la quites, se retire tras una denuncia o elimines tu cuenta. Una denuncia conserva una copia hasta que se cierra o eliminas tu cuenta.',
  },
  {
    title: 'Mensajes y fotos',
    stored:
      'Lo que escribes, tus reacciones, hasta dónde has leído y tus fotos, sin su ubicación ni los datos de la cámara.',
    seenBy:
      'Los miembros de ese grupo. El equipo de moderación solo ve un mensaje cuando le llega una denuncia sobre él. Un mensaje oculto solo lo ve quien lo revisa.',
    kept: 'Hasta que elimines el mensaje o se elimine el grupo. Una foto que no llegas a publicar se borra a las 24 horas. De un mensaje denunciado queda una copia hasta que se cierra la denuncia.',
  },
  {
    title: 'Bloqueos y denuncias',
    stored:
      'A quién bloqueas. De una denuncia: quién la hizo, su motivo, su nota y una copia del texto y la foto denunciados.',
    seenBy:
      'Solo tú ves tus bloqueos. Una denuncia la lee el admin del grupo, salvo que le afecte, y el equipo de moderación cuando le llega. Ninguno ve quién la hizo.',
    kept: 'Un bloqueo, hasta que lo quites. La nota y las copias de una denuncia, hasta que se resuelva y 90 días como máximo. Su motivo, quién la hizo y la decisión quedan registrados.',
  },
];

const sections = [
  {
    title: 'Salud de Apple y Health Connect',
    paragraphs: [
      'Con tu permiso, la app lee los pasos y la distancia a pie de Salud en un iPhone, o de Health Connect en Android, y los envía a nuestro servidor para puntuar los retos de tus grupos y tu propia meta. También lo hace en segundo plano, con la app cerrada o sin usar, cuando tu teléfono lo permite. Solo lee los impulsos de silla de ruedas y el peso si los activas, y el peso nunca en segundo plano.',
      'La app no escribe nada en ninguno de los dos. Los datos de salud nunca se venden, no se usan para publicidad ni se ceden a otra empresa. Puedes retirar el permiso en Salud o en Health Connect cuando quieras.',
    ],
  },
  {
    title: 'Cómo se protegen tus datos',
    paragraphs: [
      'Todo lo que pasa entre la app y nuestro servidor se cifra con TLS. El servidor comprueba en cada solicitud que puedes ver lo que pides, y guarda los códigos de acceso y los tokens solo en forma codificada. En tu teléfono, la sesión está en el almacenamiento seguro del sistema, y los datos de la app quedan fuera de las copias de seguridad.',
    ],
  },
  {
    title: 'Tu copia',
    paragraphs: [
      'En Perfil hay una exportación: un archivo ZIP con tus datos y tus fotos. No nombra a ningún otro miembro y deja fuera las denuncias sobre ti y nuestros códigos de acceso, tokens y contadores codificados.',
      'Una exportación se borra de nuestro servidor a los siete días, o antes si haces otras tres, sales de un plan de peso, borras tu historial de peso o eliminas tu cuenta. Hasta entonces puede contener un mensaje o un pesaje que hayas eliminado después.',
    ],
  },
  {
    title: 'Eliminar tu cuenta',
    paragraphs: [
      'Puedes eliminar tu cuenta en Perfil o con «Eliminar tu cuenta», al pie de nuestro sitio. Eso borra al instante tu dirección, nombre, fecha de nacimiento, actividad, pesos, fotos y reacciones. Tus mensajes quedan a nombre de «Miembro eliminado», salvo que elijas borrarlos también, y siguen ocultos para quien te hubiera bloqueado.',
      'Una denuncia aún abierta conserva sus notas y el mensaje denunciado, con su foto, hasta que se cierra. Los registros de decisiones y los resultados de los grupos se conservan, con sus totales y distinciones, pero ya no te nombran. Un equipo conserva un total anónimo de los puntos que le diste. De una cuenta suspendida o de un menor queda una forma codificada de la dirección, para que se mantenga la restricción, junto con el motivo cifrado de la suspensión, hasta que el equipo de moderación la levante.',
    ],
  },
  {
    title: 'La copia del teléfono',
    paragraphs: [
      'Eliminar la cuenta o cerrar sesión en la app borra tus datos de ese teléfono; al cerrar sesión solo se conservan tus ajustes de notificaciones y de salud. Si lo haces en otro lugar, el teléfono borra su copia la próxima vez que se conecta, salvo lo que nunca envió: mensajes, fotos, pesajes, borradores y sesiones en vivo. Eso se conserva hasta que la misma cuenta vuelve a entrar o se desinstala la app.',
    ],
  },
  {
    title: 'En el servidor',
    paragraphs: [
      'Quien opera este servidor puede leer su base de datos, incluidos los pesos. Las copias de seguridad pueden contener datos eliminados hasta 30 días. Nuestros registros no contienen direcciones, mensajes ni pesos.',
    ],
  },
];

export const privacyNotice = {
  title: 'Privacidad',
  lead: 'Tus grupos ven cuánto caminas. Ningún otro miembro ni el equipo de moderación ve cuánto pesas. No vendemos nada sobre ti ni usamos redes publicitarias, rastreadores o servicios de analítica.',
  labels: { stored: 'Qué se guarda', seenBy: 'Quién lo ve', kept: 'Hasta cuándo' },
  categories,
  sections,
};
