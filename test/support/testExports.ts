import { dataRightsRoutes, getArchiveUrl } from '@wayfellow/core/contracts/dataRights';
import { unzipSync } from 'fflate';
import type { TestUser } from './testUsers';
import { waitUntil } from './waitUntil';

/** Requests an export and resolves with it once it is ready. */
export async function createExport(user: TestUser, { timeoutMs = 30_000 } = {}) {
  const { id } = await user.call(dataRightsRoutes.requestExport);
  return waitUntil(
    `export ${id} is ready`,
    async () => {
      const dataExport = await user.call(dataRightsRoutes.getExport, { params: { id } });
      return dataExport.status === 'ready' && dataExport;
    },
    timeoutMs,
  );
}

/** The files of an export's ZIP by name, and its JSON as `data`. */
export function parseArchive(bytes: Uint8Array) {
  const entries = Object.entries(unzipSync(bytes));
  const files = Object.fromEntries(entries.map(([name, content]) => [name, Buffer.from(content)]));
  return { files, data: JSON.parse(String(files['wayfellow-export.json'])) };
}

export async function downloadArchive(user: TestUser, exportId: string): Promise<Buffer> {
  return (
    await user.api.sendRequest({
      url: getArchiveUrl(exportId),
      responseType: 'arraybuffer',
      timeout: 0,
    })
  ).data;
}

export async function createArchive(user: TestUser) {
  return parseArchive(await downloadArchive(user, (await createExport(user)).id));
}
