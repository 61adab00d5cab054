import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { cheerRoutes } from '@wayfellow/core/contracts/cheers';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { homeRoutes, type Home } from '@wayfellow/core/contracts/home';
import { imageRoutes } from '@wayfellow/core/contracts/images';
import type { Api } from './api';

const PART_FETCHERS: { [Part in keyof Home]: (api: Api) => Promise<Home[Part]> } = {
  user: (api) => api.call(accountRoutes.getMe),
  groups: async (api) => (await api.call(groupRoutes.listGroups)).groups,
  feeds: async (api) => (await api.call(feedRoutes.listFeedSummaries)).feeds,
  cheers: (api) => api.call(cheerRoutes.getCheers),
  photos: async (api) => (await api.call(imageRoutes.listProfilePhotos)).photos,
  overview: (api) => api.call(homeRoutes.getOverview),
};

interface Batch {
  parts: Set<keyof Home>;
  /** Undefined for a batch of one part. */
  response: Promise<Home | undefined>;
}

const openBatchByApi = new WeakMap<Api, Batch>();

// By default a batch closes in a microtask, because Android does not run timers in the background.
function openBatch(api: Api, closeSignal: Promise<void> = Promise.resolve()): Batch {
  const parts = new Set<keyof Home>();
  const response = closeSignal.then(() => {
    openBatchByApi.delete(api);
    return parts.size > 1 ? api.call(homeRoutes.getHome) : undefined;
  });
  const batch = { parts, response };
  openBatchByApi.set(api, batch);
  return batch;
}

/** Collects the requested parts into one batch, until the returned function is called. */
export function holdHomeBatch(api: Api): () => void {
  let closeBatch = (): void => undefined;
  openBatch(api, new Promise((resolve) => (closeBatch = resolve)));
  return closeBatch;
}

/**
 * Parts that are requested in the same tick, as at launch, share one `GET /home`. A single part
 * uses its own route. Either way, the request starts after the call.
 */
export async function fetchHomePart<Part extends keyof Home>(
  api: Api,
  part: Part,
): Promise<Home[Part]> {
  const batch = openBatchByApi.get(api) ?? openBatch(api);
  batch.parts.add(part);
  const home = await batch.response;
  return home ? home[part] : PART_FETCHERS[part](api);
}
