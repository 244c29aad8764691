/** Values for props that take no class name. The others are in tailwind.config.js. */
export const SCREEN_MARGIN = 20;
export const TAB_BAR_HEIGHT = 64;
export const ANIMATION_DURATION_MS = 200;

export const FLOATING_SHADOW = { boxShadow: '0 8px 24px rgba(13, 17, 15, 0.14)' };
