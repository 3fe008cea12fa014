export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, card: 18, gutter: 20, xl: 24, xxl: 32 };

export const RADII = { tile: 10, input: 12, card: 18, sheet: 26, hero: 32, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
