export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { control: 14, card: 18, pill: 999 };

/** Minimum touch target sizes in dp. `large` is for controls that are used in gloves. */
export const TOUCH_TARGET = { regular: 48, large: 64 };
