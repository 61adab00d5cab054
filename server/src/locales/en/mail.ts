/** The text of each mail that carries a code, by the code's purpose. */
export const codeMails = {
  app: { subject: 'Your Wayfellow sign-in code', lead: 'Enter this code to sign in to Wayfellow:' },
  console: {
    subject: 'Your Wayfellow console code',
    lead: "Enter this code to open the moderators' console:",
  },
  deletion: {
    subject: 'Your Wayfellow deletion code',
    lead: 'Enter this code to delete your Wayfellow account:',
  },
};

export const codeMailFooter =
  "It works once, for ten minutes. If you didn't ask for it, you can ignore this e-mail.";
