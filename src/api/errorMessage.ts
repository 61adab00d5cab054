import { t } from 'i18next';
import { describeError } from '@/lib/describeError';
import { RequestError } from './requestError';

/** The text for a member. A code from a newer server falls back to the response's own message. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError
    ? describeError(error, error.message)
    : t('errors:unexpected');
}
