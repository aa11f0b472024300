export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { thumbnail: 10, control: 14, card: 16, sheet: 28, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
/** The wider margin of screens that hold only a form. */
export const FORM_MARGIN = SPACING.xl;

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_TARGET = 44;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
