import { idParamsSchema } from '@wayfellow/core/contracts/common';
import { ARCHIVE_FILE, getArchiveUrl } from '@wayfellow/core/contracts/dataRights';
import type { FastifyInstance } from 'fastify';
import type { Viewer } from '../access/access';
import type { ServerContext } from '../context';
import type { Executor } from '../db/connection';
import { ApiError } from '../lib/apiError';
import { createZipStream, type ZipEntry } from '../lib/createZipStream';
import { getExport, readExportFiles, type ExportFile } from '../modules/exports';
import { readOwnImages } from '../modules/images';

/** Photos are read at the download, so that a stored export holds no copy of them. */
async function* listArchiveEntries(
  db: Executor,
  files: ExportFile[],
  userId: string,
): AsyncGenerator<ZipEntry> {
  for (const file of files) yield { ...file, compress: true };
  for await (const { fileName, content } of readOwnImages(db, userId)) {
    yield { fileName, chunks: [content], compress: false };
  }
}

export function registerArchiveRoute(app: FastifyInstance, context: ServerContext): void {
  app.get<{ Params: { id: string } }>(
    getArchiveUrl(':id'),
    {
      config: { access: 'ownData' },
      // Fastify would answer HEAD by building the whole archive and discarding it.
      exposeHeadRoute: false,
      schema: {
        summary: "Download a ready export as a ZIP file of JSON, CSVs and the viewer's photos",
        description: 'Access: ownData',
        security: [{ bearer: [] }],
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const { id: userId } = request.getDecorator<Viewer>('viewer');
      const { id, status, createdAt } = await getExport(context, userId, request.params.id);
      if (status !== 'ready')
        throw new ApiError(409, 'conflict', `The status of export ${id} is ${status}, not ready`);

      const entries = listArchiveEntries(context.db, await readExportFiles(context.db, id), userId);
      return reply
        .type(ARCHIVE_FILE.mimeType)
        .header('content-disposition', `attachment; filename="${ARCHIVE_FILE.fileName}"`)
        .send(createZipStream(entries, new Date(createdAt)));
    },
  );
}
