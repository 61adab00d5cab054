// A program of its own: shrinks the image on stdin to the edge length in argv[2], as a PNG on stdout.
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';

const maxEdgePixels = Number(process.argv[2]);
sharp.concurrency(1);

await pipeline(
  process.stdin,
  sharp({ autoOrient: true })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .png({ compressionLevel: 1 }),
  process.stdout,
);
