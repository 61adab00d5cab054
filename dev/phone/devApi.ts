import { MINUTE_MS } from '@wayfellow/core/dates';
import { createApi, createPublicApi } from '@/api/api';
import { apiUrlState } from './deviceState';

// Rebuilding the demo data takes longer than the app's own request timeout.
const TIMEOUT_MS = 3 * MINUTE_MS;

const publicApi = createPublicApi({ apiUrl: apiUrlState.get() });

/** Calls the dev routes. It is not affected by the simulated phone going offline. */
export const devApi = createApi((config) =>
  publicApi.sendRequest({ ...config, timeout: TIMEOUT_MS }),
);
