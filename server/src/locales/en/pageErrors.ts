/** The errors that a public page or its form can cause, by code or reason. */
export const pageErrors = {
  code_attempts_exhausted: 'That code has had too many wrong tries. Ask for a new one.',
  code_invalid: 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_format: 'Enter an e-mail address like name@example.com.',
  email_too_long: 'That e-mail address is too long.',
  internal: 'Something went wrong on our side. Please try again.',
  invalid: '"{{field}}" is missing or not valid.',
  mail_rejected: "That address doesn't take mail. Check it for typos.",
  mail_unavailable: "We couldn't send the e-mail. Try again shortly.",
  not_found: "We couldn't find that. It may have been removed.",
  rate_limited_one: 'That was too many tries. Try again in a minute.',
  rate_limited_other: 'That was too many tries. Try again in {{count}} minutes.',
  sign_in_code_format: 'Enter the eight digits from the e-mail.',
  too_large: 'That is too large to send.',
  unavailable: 'Wayfellow is busy right now. Please try again shortly.',
  unreadable: "The request's format could not be read.",
};
