// The console is in English only, so these texts are in no catalogue.

export const consoleCodeMail = {
  subject: 'Your Wayfellow console code',
  lead: "Enter this code to open the moderators' console:",
};

export const consoleErrors = {
  case_closed: 'That report is no longer waiting for review.',
  forbidden: 'That form had expired. Please try again.',
  status_changed: "That account's status has changed. Look it up again.",
  text_empty: "The {{field}} can't be empty.",
  text_too_long: 'The {{field}} can have at most {{maxLength}} characters.',
  unauthorized: 'Please sign in again.',
};
