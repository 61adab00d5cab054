export const trackersStrings = {
  chooseTitle: '¿Qué llevas contigo?',
  names: {
    phone: 'Este teléfono',
    appleWatch: 'Apple Watch',
    samsung: 'Samsung',
    fitbit: 'Fitbit o Pixel Watch',
    garmin: 'Garmin',
    other: 'Otro dispositivo',
  },
  openStore: { ios: 'Abrir Salud', android: 'Abrir Health Connect' },
  lastInstruction: 'Da un paseo corto y toca «Volver a comprobar».',
  checkAgain: 'Volver a comprobar',
  guides: {
    ios: {
      phone: [
        'Abre Ajustes, Privacidad y seguridad, y luego Movimiento y forma física.',
        'Activa el registro de actividad y Salud.',
        'En la app Salud, toca tu foto, Apps y Wayfellow, y actívalo todo.',
      ],
      appleWatch: [
        'En la app Salud, toca tu foto, Dispositivos y tu reloj. En los ajustes de privacidad, activa el registro de actividad.',
        'Ten el reloj cerca de este teléfono, con Bluetooth activado. Envía los datos a Salud por sí solo.',
        'En la app Salud, toca tu foto, Apps y Wayfellow, y actívalo todo.',
      ],
      samsung: [
        'Los relojes y anillos Galaxy recientes solo se enlazan con Android, así que lleva este iPhone y deja que cuente.',
        'Abre Ajustes, Privacidad y seguridad, y Movimiento y forma física, y activa el registro de actividad.',
      ],
      fitbit: [
        'Actualiza Google Health, antes Fitbit. Toca Conexiones, Aplicaciones y servicios, y Salud de Apple.',
        'Toca Empezar y permite los pasos y la distancia.',
        'Un Pixel Watch solo se enlaza con Android, así que lleva este iPhone y deja que cuente.',
      ],
      garmin: [
        'En Garmin Connect, abre Más, Configuración y Conectar aplicaciones.',
        'Elige Salud de Apple, conéctala y permite los pasos y la distancia.',
        'Deja Garmin Connect abierto mientras se sincroniza tu reloj.',
      ],
      other: [
        'Abre la app de tu dispositivo y busca Salud de Apple en sus ajustes.',
        'Permítele escribir pasos y distancia, y sincroniza el dispositivo.',
      ],
    },
    android: {
      phone: [
        'En Health Connect, abre Permisos de aplicaciones y Wayfellow, y permítelo todo.',
        'Con Android 14 o posterior, un teléfono actualizado cuenta por sí solo desde ese momento.',
        'En un teléfono más antiguo, usa una app de pasos y activa Health Connect en sus ajustes.',
      ],
      appleWatch: [
        'Un Apple Watch solo comparte con su iPhone. Entra allí en Wayfellow con el mismo correo.',
        'Así cuentan los dos teléfonos, y un paseo que registren ambos cuenta una vez.',
      ],
      samsung: [
        'En Samsung Health, abre Ajustes y Health Connect.',
        'Permite a Samsung Health escribir pasos y distancia.',
        'Desliza hacia abajo en el inicio de Samsung Health para sincronizar.',
      ],
      fitbit: [
        'En Google Health, antes Fitbit, toca Conexiones y Aplicaciones de partners.',
        'Configura la sincronización con tus apps de salud y permite los pasos y la distancia.',
        'Abre Google Health cerca de tu dispositivo para sincronizar.',
      ],
      garmin: [
        'En Health Connect, abre Permisos de aplicaciones y Garmin Connect. Garmin necesita Android 14 o posterior.',
        'Permite los pasos y la distancia, y sincroniza tu reloj en Garmin Connect.',
      ],
      other: [
        'Abre la app de tu dispositivo y busca Health Connect en sus ajustes.',
        'Permítele escribir pasos y distancia, y sincroniza el dispositivo.',
      ],
    },
  },
  pushes: {
    label: 'Contar impulsos de silla de ruedas',
    detail: 'Un impulso cuenta como un paso. Tus grupos no lo sabrán.',
    liveTitle: 'Las sesiones en vivo necesitan podómetro',
    liveMessage:
      'El sensor de este teléfono no nota los impulsos. Los que registra tu reloj cuentan sin sesión.',
  },
};
