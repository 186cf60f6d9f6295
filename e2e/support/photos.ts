import type { Page } from '@playwright/test';
import sharp from 'sharp';

export type Photo = { name: string; mimeType: string; buffer: Buffer };

/** Renders a demo drawing, such as `garments/blue-oxford-shirt`, as a JPEG on a plain floor. */
export async function renderPhoto(drawing = 'garments/blue-oxford-shirt'): Promise<Photo> {
  const background = '#DDD5C8';
  const buffer = await sharp(`dev/demo/${drawing}.svg`)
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
