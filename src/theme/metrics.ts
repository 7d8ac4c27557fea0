export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { row: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const DISABLED_OPACITY = 0.45;
