import { MAX_IMAGE_PIXELS } from '@wayfellow/core/limits';
import sharp from 'sharp';
import { ApiError } from '../../lib/apiError';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 80;

/** JPEG, PNG or WebP, in hexadecimal. Checked first, so that no other decoder sees an upload. */
const PHOTO_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

interface EncodedPhoto {
  content: Buffer;
  width: number;
  height: number;
}

function throwUnreadablePhotoError(): never {
  const message = 'The body is not a decodable JPEG, PNG or WebP image';
  throw new ApiError(422, 'image_unreadable', message);
}

/** Re-encodes an upload as an upright JPEG. sharp drops all metadata, the location included. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  if (!PHOTO_SIGNATURE_PATTERN.test(upload.toString('hex', 0, SIGNATURE_BYTES))) {
    throwUnreadablePhotoError();
  }
  // Reads only the header, so an oversized image is rejected before any pixel is decoded.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadablePhotoError);
  if (width * height > MAX_IMAGE_PIXELS) {
    const maxMegapixels = MAX_IMAGE_PIXELS / 1e6;
    const message = `The image is ${width} by ${height} pixels; the limit is ${maxMegapixels} megapixels`;
    throw new ApiError(413, 'too_large', message, { reason: 'image_pixel_limit', maxMegapixels });
  }
  const { data, info } = await sharp(upload, { autoOrient: true })
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadablePhotoError);
  return { content: data, width: info.width, height: info.height };
}
