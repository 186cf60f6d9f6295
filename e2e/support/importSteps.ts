import type { Page } from '@playwright/test';

import { pressButton } from './controls';
import { choosePhotos, type Photo } from './photos';

/** Chooses `photos` through the Closet's add button, or the Add button of its empty state. */
export async function addPhotos(
  page: Page,
  photos: Photo[],
  source: 'Photos' | 'Camera' = 'Photos',
): Promise<void> {
  await pressButton(page, /^Add( items)?$/);
  await choosePhotos(page, () => pressButton(page, source), photos);
}
