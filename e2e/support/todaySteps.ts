import type { Locator, Page } from '@playwright/test';

export function getOutfitPages(page: Page): Locator {
  return page.getByTestId('outfit-page');
}

/** Returns the sorted item names of each outfit on Today, including those off the screen. */
export function getOutfitItemNames(page: Page): Promise<string[][]> {
  return getOutfitPages(page).evaluateAll((pages) =>
    pages.map((outfit) =>
      [...outfit.querySelectorAll('[aria-label]:has(img)')]
        .map((button) => button.getAttribute('aria-label')!)
        .sort(),
    ),
  );
}
