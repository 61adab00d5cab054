/** The mails that carry a code, by the code's purpose. */
export const mail = {
  app: { subject: 'Your Wayfellow sign-in code', lead: 'Enter this code to sign in to Wayfellow:' },
  deletion: {
    subject: 'Your Wayfellow deletion code',
    lead: 'Enter this code to delete your Wayfellow account:',
  },
  footer: "It works once, for ten minutes. If you didn't ask for it, you can ignore this e-mail.",
};
