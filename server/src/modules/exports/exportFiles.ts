import { and, count, eq } from 'drizzle-orm';
import type { ExportSections } from '../../context';
import type { Executor } from '../../db/connection';
import { dataExportChunks, dataExports } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import { convertSectionToCsv } from './csv';

// In UTF-16 code units. A chunk ends between rows, so it can be longer by one row.
const CHUNK_LENGTH = 256 * 1024;

export interface ExportFile {
  fileName: string;
  chunks: Iterable<string> | AsyncIterable<string>;
}

function isAsyncIterable(value: unknown): value is AsyncIterable<unknown> {
  return typeof value === 'object' && value !== null && Symbol.asyncIterator in value;
}

async function* serializeList(rows: unknown[] | AsyncIterable<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const row of rows) {
    yield `${separator}\n    ${JSON.stringify(row)}`;
    separator = ',';
  }
  yield '\n  ]';
}

/** One JSON object, with a line for each row. */
async function* serializeSections(sections: ExportSections): AsyncGenerator<string> {
  let separator = '';
  yield '{';
  for (const [name, section] of Object.entries(sections)) {
    yield `${separator}\n  ${JSON.stringify(name)}: `;
    if (Array.isArray(section) || isAsyncIterable(section)) yield* serializeList(section);
    else yield JSON.stringify(section);
    separator = ',';
  }
  yield '\n}\n';
}

async function* joinIntoChunks(fragments: AsyncIterable<string>): AsyncGenerator<string> {
  let chunk = '';
  for await (const fragment of fragments) {
    chunk += fragment;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  if (chunk) yield chunk;
}

export function listExportFiles(sections: ExportSections): ExportFile[] {
  return [
    { fileName: 'wayfellow-export.json', chunks: joinIntoChunks(serializeSections(sections)) },
    {
      fileName: 'wayfellow-daily-activity.csv',
      chunks: [convertSectionToCsv(sections.dailyActivity, ['date', 'steps', 'distanceM'])],
    },
    {
      fileName: 'wayfellow-weigh-ins.csv',
      chunks: [convertSectionToCsv(sections.weighIns, ['date', 'kg'])],
    },
  ];
}

/** The text files of a ready export. */
export async function readExportFiles(db: Executor, exportId: string): Promise<ExportFile[]> {
  const { attempt, fileName, chunkIndex } = dataExportChunks;
  const isOwnChunk = eq(dataExportChunks.exportId, exportId);
  const files = await db
    .select({ attempt, fileName, chunkCount: count() })
    .from(dataExportChunks)
    .innerJoin(
      dataExports,
      and(eq(dataExports.id, exportId), eq(dataExports.attemptCount, attempt)),
    )
    .where(isOwnChunk)
    .groupBy(attempt, fileName)
    .orderBy(fileName);
  if (files.length === 0) throw createNotFoundError();

  async function* readChunks(file: (typeof files)[number]): AsyncGenerator<string> {
    for (let index = 0; index < file.chunkCount; index += 1) {
      const [chunk] = await db
        .select()
        .from(dataExportChunks)
        .where(
          and(
            isOwnChunk,
            eq(attempt, file.attempt),
            eq(fileName, file.fileName),
            eq(chunkIndex, index),
          ),
        );
      // The export was deleted meanwhile. The download must fail rather than hold a partial file.
      if (!chunk) throw createNotFoundError();
      yield chunk.content;
    }
  }

  return files.map((file) => ({ fileName: file.fileName, chunks: readChunks(file) }));
}
