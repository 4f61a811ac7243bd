// Redraws the app's icons from mobile/assets/mark.svg. Run it after changing the mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));

const gradient = (size, corner) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <linearGradient id="g" x2="1" y2="1"><stop stop-color="#0D9488"/><stop offset="1" stop-color="#1D4ED8"/></linearGradient>
    <rect width="100%" height="100%" rx="${corner}" fill="url(#g)"/></svg>`);

const clear = (size) => ({ create: { width: size, height: size, channels: 4, background: '#0000' } });

// Android crops its adaptive icon and its splash to a circle, so there the mark is smaller.
const ICONS = [
  { name: 'icon.png', ground: gradient(1024, 0), markSize: 680 },
  { name: 'adaptive-icon.png', ground: clear(1024), markSize: 480 },
  { name: 'splash-icon.png', ground: clear(512), markSize: 400 },
  { name: 'favicon.png', ground: gradient(96, 22), markSize: 74 },
];

for (const { name, ground, markSize } of ICONS) {
  const mark = await sharp(asset('mark.svg'), { density: 720 }).resize(markSize).toBuffer();
  await sharp(ground)
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(asset(name));
}
