import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';

export type Photo = { name: string; mimeType: string; buffer: Buffer };

// sharp's own SVG renderer drops some of the drawings' clipped paths.
const rasterizeDrawing = memoize(async (drawing: string): Promise<Buffer> => {
  const svg = await readFile(`dev/demo/${drawing}.svg`);
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: 480 },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
});

/** Renders a demo drawing, such as `garments/blue-oxford-shirt`, as a JPEG on a plain floor. */
export async function renderPhoto(drawing = 'garments/blue-oxford-shirt'): Promise<Photo> {
  const background = '#DDD5C8';
  const buffer = await sharp(await rasterizeDrawing(drawing))
    .resize(480, 640, { fit: 'contain', background })
    .flatten({ background })
    .extend({ top: 80, bottom: 80, left: 60, right: 60, background })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Runs `openPicker`, then chooses `photos` in the picker that it opens. */
export async function choosePhotos(
  page: Page,
  openPicker: () => Promise<void>,
  photos: Photo[],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(photos);
}
