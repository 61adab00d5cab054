import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  fileName: string;
  chunks: Iterable<string | Buffer> | AsyncIterable<string | Buffer>;
  compress: boolean;
}

/** Reads `entries` only as fast as the result is read. A failing entry destroys the result. */
export function createZipStream(entries: AsyncIterable<ZipEntry>, modifiedAt: Date): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  let source = Readable.from([]);

  // yazl retains each entry's argument to the end, so that must not refer to the entry's content.
  function provideSource(callback: (error: null, stream: Readable) => void): void {
    callback(null, source);
  }

  async function addEntries(): Promise<void> {
    for await (const { fileName, chunks, compress } of entries) {
      if (output.destroyed) return;
      source = Readable.from(chunks, { objectMode: false });
      zipFile.addReadStreamLazy(fileName, { compress, mtime: modifiedAt }, provideSource);
      await finished(source);
    }
    zipFile.end();
  }

  // yazl pipes its streams, which forwards neither errors nor an early close.
  output.once('close', () => source.destroy());
  zipFile.on('error', (error: Error) => output.destroy(error));
  addEntries().catch((error: Error) => output.destroy(error));
  return output;
}
