import { fileRefusal } from '@doorstep/core/refusal';
import { PDF_TYPE } from '@doorstep/core/uploads';
import sharp from 'sharp';

const PICTURE_FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const MAX_MEGAPIXELS = 120;
// Small print on a licence is still legible at this size.
const LONG_EDGE = 1600;

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

function cleanPdf(bytes) {
  if (!bytes.subarray(-2048).includes('%%EOF')) throw fileRefusal('upload_damaged');
  return { type: PDF_TYPE, bytes };
}

async function cleanPicture(bytes) {
  const picture = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, compression, width, height } = await picture.metadata().catch(() => ({}));
  if (!PICTURE_FORMATS.includes(format)) throw fileRefusal('upload_wrong_type');
  if (compression === 'hevc') throw fileRefusal('upload_heic');
  if (width * height > MAX_MEGAPIXELS * 1e6) throw fileRefusal('upload_too_many_pixels', { limit: MAX_MEGAPIXELS });

  const cleaned = await picture
    .autoOrient()
    .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => Promise.reject(fileRefusal('upload_damaged')));
  return { type: 'image/jpeg', bytes: cleaned };
}

/** Judges a file by its content, never its name. Pictures are redrawn, which drops their location and other tags. */
export async function cleanUpload(bytes) {
  if (bytes.length === 0) throw fileRefusal('upload_empty');
  return bytes.subarray(0, 5).toString() === '%PDF-' ? cleanPdf(bytes) : cleanPicture(bytes);
}
