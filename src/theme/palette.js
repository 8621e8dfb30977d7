import Color from 'color';

const createTonalPalette = (keyColor) => (lightness) => Color(keyColor).lightness(lightness).hex();

// Each palette maps a lightness from 0 to 100 to a tone of its key colour.
export const blue = createTonalPalette('#2148C0');
export const paleBlue = createTonalPalette('#A9C0FF');
export const navy = createTonalPalette('#111A33');
export const slate = createTonalPalette('#525F80');
export const mint = createTonalPalette('#4FE0AE');
export const green = createTonalPalette('#087A58');
export const orange = createTonalPalette('#B8480A');
export const amber = createTonalPalette('#FFAE5E');
export const violet = createTonalPalette('#5B3FD0');
export const red = createTonalPalette('#D9142B');

export const WHITE = '#FFFFFF';

export const applyAlpha = (color, alpha) => Color(color).alpha(alpha).string();
