import { t } from 'i18next';
import { RequestError } from '@/client/requestError';

/** The server's message for a refused request; a local message for any other error. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return t('errors.unexpected');
  return error.status === null ? t('errors.needsConnection') : error.message;
}
