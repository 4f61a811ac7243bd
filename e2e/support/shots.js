import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const GAP = 16;
const REFLOW_MS = 400;
const VIEWS = [
  { width: 390, colorScheme: 'light' },
  { width: 390, colorScheme: 'dark' },
  { width: 360, colorScheme: 'light', height: 640 },
  { width: 820, colorScheme: 'light' },
];

/** With SCREENSHOTS set to a folder, saves the page side by side: light, dark, a small phone and a tablet. */
export async function shots(page, name, { height = 844 } = {}) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const viewport = page.viewportSize();
  const layers = [];
  let left = 0;
  for (const view of VIEWS) {
    await page.setViewportSize({ width: view.width, height: view.height ?? height });
    await page.emulateMedia({ colorScheme: view.colorScheme });
    await page.waitForTimeout(REFLOW_MS);
    layers.push({ input: await page.screenshot(), left, top: 0 });
    left += view.width + GAP;
  }
  await page.setViewportSize(viewport);
  await mkdir(folder, { recursive: true });
  await sharp({ create: { width: left - GAP, height, channels: 3, background: 'grey' } })
    .composite(layers)
    .toFile(join(folder, `${name}.png`));
}
