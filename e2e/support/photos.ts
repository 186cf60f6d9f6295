import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';

export type Photo = { name: string; mimeType: string; buffer: Buffer };

// The demo seed's renderer. sharp's own drops some of the drawings' paths.
const RENDER_SCRIPT = `import sys, resvg_py
sys.stdout.buffer.write(resvg_py.svg_to_bytes(svg_path=sys.argv[1], width=480, height=640, skip_system_fonts=True))`;

const rasterizeDrawing = memoize(async (drawing: string): Promise<Buffer> => {
  const commandArguments = ['-c', RENDER_SCRIPT, `dev/demo/${drawing}.svg`];
  const { stdout } = await promisify(execFile)('server/.venv/bin/python', commandArguments, {
    encoding: 'buffer',
  });
  return stdout;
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
