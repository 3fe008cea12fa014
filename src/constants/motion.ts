export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;
export const PRESS_SPRING = { duration: 200, dampingRatio: 0.7 };

export const FILL_DURATION_MS = 300;
export const SHEET_DURATION_MS = 240;
export const TOGGLE_DURATION_MS = 160;
