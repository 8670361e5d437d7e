export const PADDING = 16;
export const GAP = 12;
export const CARD_RADIUS = 12;
export const CHIP_RADIUS = 8;
export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 64;
