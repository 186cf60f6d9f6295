export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 } as const;

export const radii = { tag: 10, tile: 12, sheet: 20, circle: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Width divided by height of outfit, fitting and post cards. */
export const CARD_ASPECT_RATIO = 3 / 4;

/** Forms and detail pages stop growing at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
