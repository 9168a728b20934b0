import sharp from 'sharp';

import { HttpError } from '../../http/httpError';

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_STORED_EDGE_PIXELS = 4096;
const JPEG_QUALITY = 85;

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

function hasSignature(file: Buffer, signature: Buffer): boolean {
  return file.subarray(0, signature.length).equals(signature);
}

function rejectImage(cause: unknown): never {
  throw new HttpError('invalid_image', 'file is truncated or corrupt', {
    cause,
  });
}

/** Re-encodes a JPEG or PNG as an upright JPEG without metadata. */
export async function sanitizePhoto(file: Buffer): Promise<Buffer> {
  // Checked first, so that no other decoder of libvips sees an upload.
  if (
    !hasSignature(file, JPEG_SIGNATURE) &&
    !hasSignature(file, PNG_SIGNATURE)
  ) {
    throw new HttpError('unsupported_media_type', 'file is not a JPEG or PNG');
  }
  // Some cameras write JPEGs that decode with warnings.
  const image = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new HttpError(
      'payload_too_large',
      `file exceeds ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  return image
    .autoOrient()
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectImage);
}
