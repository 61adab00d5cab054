import type { ErrorCode, ErrorParams, ErrorReason } from '@wayfellow/core/errors';

type ErrorText = string | ((params: ErrorParams) => string);

const UNEXPECTED_ERROR_TEXT = 'Something went wrong on our side. Please try again.';

/** The errors that a web page or its form can cause. */
const ERROR_TEXTS: Partial<Record<ErrorCode | ErrorReason, ErrorText>> = {
  case_closed: 'That report is no longer waiting for review.',
  code_attempts_exhausted: 'That code has had too many wrong tries. Ask for a new one.',
  code_invalid: 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_format: 'Enter an e-mail address like name@example.com.',
  email_too_long: 'That e-mail address is too long.',
  forbidden: 'That form had expired. Please try again.',
  invalid: ({ field }) => `"${field}" is missing or not valid.`,
  mail_rejected: "That address doesn't take mail. Check it for typos.",
  mail_unavailable: "We couldn't send the e-mail. Try again shortly.",
  not_found: "We couldn't find that. It may have been removed.",
  rate_limited({ retryAfterSeconds }) {
    const minuteCount = Math.ceil(Number(retryAfterSeconds) / 60);
    return `That was too many tries. Try again in ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`}.`;
  },
  sign_in_code_format: 'Enter the eight digits from the e-mail.',
  status_changed: "That account's status has changed. Look it up again.",
  text_empty: ({ field }) => `The ${field} can't be empty.`,
  text_too_long: ({ field, maxLength }) => `The ${field} can have at most ${maxLength} characters.`,
  too_large: 'That is too large to send.',
  unauthorized: 'Please sign in again.',
  unavailable: 'Wayfellow is busy right now. Please try again shortly.',
  unreadable: "The request's format could not be read.",
};

export function describePageError(code: ErrorCode, params: ErrorParams): string {
  const text =
    (params.reason && ERROR_TEXTS[params.reason]) ?? ERROR_TEXTS[code] ?? UNEXPECTED_ERROR_TEXT;
  return typeof text === 'string' ? text : text(params);
}
