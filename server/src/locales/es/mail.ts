export const mail = {
  app: {
    subject: 'Tu código de acceso a Wayfellow',
    lead: 'Escribe este código para entrar en Wayfellow:',
  },
  deletion: {
    subject: 'Tu código para eliminar tu cuenta de Wayfellow',
    lead: 'Escribe este código para eliminar tu cuenta de Wayfellow:',
  },
  footer:
    'Vale una sola vez, durante diez minutos. Si no lo has pedido, puedes ignorar este correo.',
};
