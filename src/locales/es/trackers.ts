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
  lastInstruction: 'Da un paseo corto y toca Volver a comprobar.',
  checkAgain: 'Volver a comprobar',
  guides: {
    ios: {
      phone: [
        'Abre Ajustes, Privacidad y seguridad, y luego Movimiento y forma física.',
        'Activa el registro de actividad y Salud.',
        'En la app Salud, toca tu foto, Apps y Wayfellow, y actívalo todo.',
      ],
      appleWatch: [
        'Abre la app Watch, Mi reloj y Privacidad, y activa el registro de actividad.',
        'Ten el reloj cerca de este teléfono, con Bluetooth activado. Envía los datos a Salud por sí solo.',
        'En la app Salud, toca tu foto, Apps y Wayfellow, y actívalo todo.',
      ],
      samsung: [
        'Los relojes y anillos Galaxy recientes solo se enlazan con Android, así que lleva este iPhone y deja que cuente.',
        'Abre Ajustes, Privacidad y seguridad, y Movimiento y forma física, y activa el registro de actividad.',
      ],
      fitbit: [
        'Abre la app Fitbit, ahora también llamada Google Health, y busca Salud de Apple entre sus conexiones.',
        'Si puede compartir con Salud, permite los pasos y la distancia. No todas las versiones pueden.',
        'Si no puede, lleva este iPhone en tus paseos y deja que cuente.',
      ],
      garmin: [
        'En Garmin Connect, abre Más, Configuración y Aplicaciones conectadas.',
        'Elige Salud de Apple y permite los pasos y la distancia.',
        'Deja Garmin Connect abierto mientras se sincroniza tu reloj.',
      ],
      other: [
        'Abre la app de tu dispositivo y busca Salud de Apple en sus ajustes.',
        'Permítele escribir pasos y distancia, y sincroniza el dispositivo.',
      ],
    },
    android: {
      phone: [
        'Instala las actualizaciones del sistema de Google Play. Desde Android 14, el teléfono cuenta por sí solo.',
        'En un teléfono más antiguo, usa una app de pasos y activa Health Connect en sus ajustes.',
        'En Health Connect, abre Permisos de aplicaciones y Wayfellow, y permítelo todo.',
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
        'En la app Fitbit, ahora también llamada Google Health, abre tus dispositivos y Health Connect.',
        'Activa la sincronización y permite los pasos y la distancia.',
        'Desliza hacia abajo en la pestaña Hoy para sincronizar.',
      ],
      garmin: [
        'En Garmin Connect, abre Más y Configuración, y busca Health Connect.',
        'Permite los pasos y la distancia, y sincroniza tu reloj.',
      ],
      other: [
        'Abre la app de tu dispositivo y busca Health Connect en sus ajustes.',
        'Permítele escribir pasos y distancia, y sincroniza el dispositivo.',
      ],
    },
  },
  pushes: {
    label: 'Contar impulsos de silla de ruedas',
    detail: 'Un impulso cuenta como un paso. Tus amigos no lo sabrán.',
    liveTitle: 'Las sesiones en vivo necesitan podómetro',
    liveMessage:
      'El sensor de este teléfono no nota los impulsos. Los que registra tu reloj cuentan sin sesión.',
  },
};
