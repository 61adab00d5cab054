export const mail = {
  app: {
    subject: 'Dein Anmeldecode für Wayfellow',
    lead: 'Gib diesen Code ein, um dich bei Wayfellow anzumelden:',
  },
  deletion: {
    subject: 'Dein Löschcode für Wayfellow',
    lead: 'Gib diesen Code ein, um dein Wayfellow-Konto zu löschen:',
  },
  footer:
    'Er gilt einmal und zehn Minuten lang. Hast du ihn nicht angefordert, kannst du diese E-Mail ignorieren.',
};
