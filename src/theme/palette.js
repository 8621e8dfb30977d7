import Color from 'color';

// Key colours. Every role is a tone of one of them.
export const BLUE = '#2148C0';
export const PALE_BLUE = '#A9C0FF';
export const NAVY = '#111A33';
export const SLATE = '#525F80';
export const MINT = '#4FE0AE';
export const GREEN = '#087A58';
export const ORANGE = '#B8480A';
export const AMBER = '#FFAE5E';
export const VIOLET = '#5B3FD0';
export const RED = '#D9142B';

export const WHITE = '#FFFFFF';

/** `lightness` runs from 0 to 100. */
export const getTone = (keyColor, lightness) => Color(keyColor).lightness(lightness).hex();

export const applyAlpha = (color, alpha) => Color(color).alpha(alpha).string();
