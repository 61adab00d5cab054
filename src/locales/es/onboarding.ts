export const onboardingStrings = {
  stepProgress: 'Paso {{number}} de {{total}}',
  signOut: 'Cerrar sesión',
  welcome: {
    tagline: 'Camina en grupo.\nPésate en privado.',
    pitch:
      'Retos diarios y semanales para caminar con tus amigos. Sin desconocidos, sin muro público, y tu peso es solo tuyo.',
    signedOutTitle: 'Se ha cerrado tu sesión',
    signedOut: {
      revoked:
        'Tu sesión se cerró desde otro dispositivo o caducó. Vuelve a entrar y se enviará lo que quedó pendiente.',
      unreadable:
        'No se ha podido leer la sesión guardada en este teléfono. Vuelve a entrar y se enviará lo que quedó pendiente.',
    },
    invitedTitle: 'Te han invitado',
    invited: 'Entra para unirte al grupo privado de quien te invita.',
    signIn: 'Entrar con correo',
    footnote: '¿Primera vez? Al entrar se crea tu cuenta.\nGratis, para mayores de 18 años.',
  },
  email: {
    eyebrow: 'Entrar',
    title: '¿Cuál es tu correo?',
    intro: 'Te enviaremos un código, sin contraseñas que recordar.',
    label: 'Correo electrónico',
    placeholder: 'nombre@example.com',
    hint: 'Los demás miembros nunca lo ven.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Revisa tu correo',
    intro: 'Hemos enviado un código de ocho dígitos a {{email}}.',
    label: 'Código de acceso',
    hint: 'Vale durante diez minutos. Si no lo encuentras, mira en la carpeta de spam.',
    submit: 'Entrar',
    resend: 'Enviar otro código',
    resent: 'Hay un código nuevo en camino',
  },
  ageGate: {
    eyebrow: 'Sobre ti',
    title: '¿Cuándo naciste?',
    intro: 'Wayfellow es para adultos. Los demás miembros nunca ven tu fecha de nacimiento.',
    day: 'Día',
    month: 'Mes',
    year: 'Año',
    placeholders: { day: 'DD', month: 'MM', year: 'AAAA' },
    confirmTitle: '¿Tienes {{age}} años?',
    confirmMessage: 'Has indicado el {{date}}. Después no se puede cambiar.',
    confirm: 'Sí, tengo {{age}}',
  },
  underAge: {
    title: 'Wayfellow es para adultos',
    message:
      'Hay que tener 18 años o más, así que esta cuenta está bloqueada. No hemos guardado tu fecha de nacimiento. Escribe a {{email}} cuando cumplas 18, o ahora si fue un error, y la reabriremos.',
    contact: 'Escríbenos',
    noMailApp: 'Este teléfono no tiene una app de correo configurada.',
    deleteAccount: 'Eliminar cuenta',
  },
  disclaimer: {
    eyebrow: 'Antes de empezar',
    title: 'Cuídate y cuida de los demás',
    medicalTitle: 'Esto no es consejo médico',
    medical:
      'Wayfellow no es un dispositivo médico. Consulta a tu médico antes de cambiar tu actividad o tu peso, sobre todo en caso de embarazo, si tienes un problema de salud o si has tenido un trastorno alimentario. Detente si te sientes mal.',
    conductTitle: 'Sé amable',
    conduct:
      'Nada de acoso, spam, contenido explícito ni comentarios sobre el cuerpo de nadie. Puedes denunciar o bloquear a cualquier miembro.',
    consent: 'Al continuar, aceptas este aviso y las normas de la comunidad.',
    accept: 'Aceptar y continuar',
  },
  name: {
    eyebrow: 'Tu perfil',
    title: '¿Cómo te llaman tus amigos?',
    intro: 'Es el nombre que aparece en rankings y chats.',
    label: 'Tu nombre',
    hint: 'Puedes cambiarlo luego en Perfil.',
  },
  health: {
    eyebrow: 'Último paso',
    title: 'Que cada paseo cuente',
    intro: {
      ios: 'Wayfellow completa tus retos con los pasos de Salud de Apple.',
      android: 'Wayfellow completa tus retos con los pasos de Health Connect.',
    },
    readsTitle: 'Solo pasos y distancia',
    reads: 'No se lee nada más ni se escribe nada.',
    groupsTitle: 'Solo para tus grupos',
    groups: 'Ningún paso sale de tu teléfono hasta que te unes a un grupo o eliges tu meta.',
    adsTitle: 'Nunca para publicidad',
    ads: 'Tus datos de salud no se venden ni se usan para anuncios.',
    skip: 'Ahora no',
  },
};
