import type { Locator, Page } from '@playwright/test';

import type { Item } from '../../src/api/generated';
import { type Account, callApi } from './api';
import { pressButton } from './fixtures';
import { choosePhotos, type Photo } from './photos';
import { getServerCloset } from './todaySteps';

export function setTaggerMode(mode: 'builtin' | 'fixed' | 'no_item' | 'unreachable') {
  return callApi('PUT', '/dev/tagger', { body: { mode } });
}

export async function fetchItems(account: Account): Promise<Item[]> {
  return (await getServerCloset(account)).items;
}

/** Chooses `photos` through the Closet's add button, or the Add button of its empty state. */
export async function addPhotos(
  page: Page,
  photos: Photo[],
  source: 'Photos' | 'Camera' = 'Photos',
): Promise<void> {
  await pressButton(page, /^Add( items)?$/);
  await choosePhotos(page, () => pressButton(page, source), photos);
}

/** Finds a control on the screen that is showing, and not on those beneath it. */
export function getControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
): Locator {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true });
}

/** Holds the requests that match `pattern` until the returned function is called. */
export async function holdRequests(page: Page, pattern: string): Promise<() => void> {
  let releaseRequests = (): void => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(pattern, async (route) => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}
