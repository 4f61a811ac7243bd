import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { cleanUpload } from './clean-upload.js';

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

function pdf() {
  const document = new PDFDocument();
  document.text('Licence').end();
  return buffer(document);
}

test('a phone photo is turned upright, shrunk and loses its location', async () => {
  const photo = await blank(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  const { type, bytes } = await cleanUpload(photo);
  const { width, height, exif, xmp } = await sharp(bytes).metadata();
  assert.deepEqual([type, width, height, exif, xmp], ['image/jpeg', 1200, 1600, undefined, undefined]);
});

test('PNG and WebP become JPEG, and a small picture is not enlarged', async () => {
  for (const format of ['png', 'webp']) {
    const { bytes } = await cleanUpload(await blank(300, 200).toFormat(format).toBuffer());
    const cleaned = await sharp(bytes).metadata();
    assert.deepEqual([cleaned.format, cleaned.width], ['jpeg', 300]);
  }
});

test('a whole PDF is kept as it is', async () => {
  const bytes = await pdf();
  assert.deepEqual(await cleanUpload(bytes), { type: 'application/pdf', bytes });
});

test('anything else is refused with its cause', async () => {
  const photo = await blank(800, 600).jpeg().toBuffer();
  const cases = [
    [Buffer.alloc(0), 'upload_empty'],
    [Buffer.from('<html>licence.jpg</html>'), 'upload_wrong_type'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'upload_wrong_type'],
    [photo.subarray(0, photo.length / 2), 'upload_damaged'],
    [(await pdf()).subarray(0, 300), 'upload_damaged'],
  ];
  for (const [bytes, code] of cases) await assert.rejects(cleanUpload(bytes), { code, field: 'file' });
});
