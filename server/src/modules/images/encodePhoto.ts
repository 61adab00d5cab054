import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MAX_IMAGE_PIXELS } from '@wayfellow/core/limits';
import PQueue from 'p-queue';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';
import { ApiError } from '../../lib/apiError';

const MAX_EDGE_PIXELS = 1600;
const FULL_SIZE: ResizeOptions = {
  width: MAX_EDGE_PIXELS,
  height: MAX_EDGE_PIXELS,
  fit: 'inside',
  withoutEnlargement: true,
};
const JPEG_QUALITY = 80;

/** JPEG, PNG or WebP, in hexadecimal. Checked first, so that no other decoder sees an upload. */
const PHOTO_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;
const MAX_DECODER_BYTES = 150_000_000;
/** A decoder buffers whole rows, so its memory also grows with the width. */
const MAX_INPUT_EDGE_PIXELS = 20_000;
/** The app's own uploads are smaller, and never wait behind a larger one. */
const SMALL_PHOTO_PIXELS = 3_000_000;
// The build copies the program next to the bundle.
const SHRINK_PROGRAM = fileURLToPath(new URL('shrinkPhoto.mjs', import.meta.url));
const SHRINK_TIMEOUT_MS = 40_000;

// These bound the memory of the whole process. No image is read twice, so the cache is off.
const smallPhotoQueue = new PQueue({ concurrency: 2 });
const largePhotoQueue = new PQueue({ concurrency: 1 });
sharp.cache(false);

interface EncodedPhoto {
  content: Buffer;
  width: number;
  height: number;
}

function throwUnreadablePhotoError(): never {
  const message = 'The body is not a decodable JPEG, PNG or WebP image';
  throw new ApiError(422, 'image_unreadable', message);
}

/** An upper bound on the decoder's memory for each pixel. */
function estimateBytesPerPixel({
  format,
  channels,
  depth,
  isProgressive,
  chromaSubsampling,
}: Metadata): number {
  if (format === 'webp') return 4;
  // An interlaced PNG is decoded whole; of any other, the buffered rows are at most three quarters.
  if (format === 'png') return channels * (depth === 'ushort' ? 2 : 1) * (isProgressive ? 1 : 0.75);
  if (!isProgressive) return 1;
  // A progressive JPEG keeps every 16-bit coefficient until its last scan.
  return 2 * (chromaSubsampling === '4:2:0' ? 1.5 : channels);
}

function assertDecodableSize(metadata: Metadata): void {
  const { width, height } = metadata;
  const maxPixels = Math.min(MAX_IMAGE_PIXELS, MAX_DECODER_BYTES / estimateBytesPerPixel(metadata));
  if (width * height > maxPixels) {
    const maxMegapixels = Math.floor(maxPixels / 1e6);
    const message = `The image is ${width} by ${height} pixels; the limit is ${maxMegapixels} megapixels`;
    throw new ApiError(413, 'too_large', message, { reason: 'image_pixel_limit', maxMegapixels });
  }
  if (Math.max(width, height) > MAX_INPUT_EDGE_PIXELS) {
    throw new ApiError(
      413,
      'too_large',
      `The image is ${width} by ${height} pixels; the limit is ${MAX_INPUT_EDGE_PIXELS} a side`,
    );
  }
}

/** Re-encodes an upload as an upright JPEG. sharp drops all metadata, the location included. */
export async function encodePhoto(upload: Buffer, size = FULL_SIZE): Promise<EncodedPhoto> {
  if (!PHOTO_SIGNATURE_PATTERN.test(upload.toString('hex', 0, SIGNATURE_BYTES))) {
    throwUnreadablePhotoError();
  }
  // Reads only the header, so an oversized image is rejected before any pixel is decoded.
  const metadata = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadablePhotoError);
  assertDecodableSize(metadata);

  const isLarge = metadata.width * metadata.height > SMALL_PHOTO_PIXELS;
  const smallPhoto = isLarge
    ? await largePhotoQueue.add(() => shrinkPhoto(upload), { throwOnTimeout: true })
    : upload;
  return smallPhotoQueue.add(() => convertToJpeg(smallPhoto, size), { throwOnTimeout: true });
}

/** In a child process, because glibc never returns the memory of large decodes to the system. */
async function shrinkPhoto(upload: Buffer): Promise<Buffer> {
  const execution = promisify(execFile)(
    process.execPath,
    [SHRINK_PROGRAM, String(MAX_EDGE_PIXELS)],
    { encoding: 'buffer', maxBuffer: Infinity, timeout: SHRINK_TIMEOUT_MS },
  );
  // If the child exits before it has read its input, the exit status reports that.
  execution.child.stdin?.on('error', () => undefined).end(upload);
  try {
    return (await execution).stdout;
  } catch (error) {
    if ((error as { code?: unknown }).code === 1) throwUnreadablePhotoError();
    throw error;
  }
}

async function convertToJpeg(upload: Buffer, size: ResizeOptions): Promise<EncodedPhoto> {
  const { data, info } = await sharp(upload, { autoOrient: true })
    .resize(size)
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadablePhotoError);
  return { content: data, width: info.width, height: info.height };
}
