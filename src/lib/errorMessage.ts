import { t } from 'i18next';
import { RequestError } from '@/client/requestError';

/** The server's own words for a refusal; ours for everything else. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return t('errors.unexpected');
  return error.status === null ? t('errors.needsConnection') : error.message;
}
