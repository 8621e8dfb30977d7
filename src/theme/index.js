export { darkColors, lightColors, PACE_COLOR_ROLES, RUN_BACKGROUNDS } from './colors.js';
export { ACCENT_LANE_INDEX, getLaneStroke, LANE_RADII } from './lanes.js';
export { CARD_GAP, CARD_RADIUS, MIN_TARGET_SIZE, SCREEN_MARGIN, useScreenSize } from './layout.js';
export { createThemedStyles, darkTheme, lightTheme } from './themes.js';
export { FONT_ASSETS, getMaxFontScale, TEXT_STYLES } from './typography.js';
