import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import type { TestUser } from './testUsers';
import { waitUntil } from './waitUntil';

/** Requests an export and resolves with it once it is ready. */
export async function createExport(user: TestUser) {
  const { id } = await user.call(dataRightsRoutes.requestExport);
  return waitUntil(`export ${id} is ready`, async () => {
    const dataExport = await user.call(dataRightsRoutes.getExport, { params: { id } });
    return dataExport.status === 'ready' && dataExport;
  });
}
