export const FONT_ASSETS = {
  'Barlow-Regular': require('../../assets/fonts/Barlow-Regular.ttf'),
  'Barlow-Medium': require('../../assets/fonts/Barlow-Medium.ttf'),
  'Barlow-SemiBold': require('../../assets/fonts/Barlow-SemiBold.ttf'),
  'BarlowCondensed-SemiBold': require('../../assets/fonts/BarlowCondensed-SemiBold.ttf'),
  'BarlowCondensed-Bold': require('../../assets/fonts/BarlowCondensed-Bold.ttf'),
};

const createStyle = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });
const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  // For digits only: Android would clip descenders at this line height.
  display: { ...createStyle('BarlowCondensed-Bold', 44, 46), ...TABULAR_DIGITS },
  banner: createStyle('BarlowCondensed-Bold', 44, 50),
  headline: createStyle('BarlowCondensed-Bold', 30, 36),
  figure: { ...createStyle('BarlowCondensed-SemiBold', 21, 25), ...TABULAR_DIGITS },
  title: createStyle('Barlow-SemiBold', 22, 28),
  subtitle: createStyle('Barlow-SemiBold', 17, 22),
  item: createStyle('Barlow-Medium', 17, 22),
  detail: { ...createStyle('Barlow-Medium', 15, 20), ...TABULAR_DIGITS },
  detailStrong: { ...createStyle('Barlow-SemiBold', 15, 20), ...TABULAR_DIGITS },
  label: {
    ...createStyle('Barlow-SemiBold', 12, 16),
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  body: createStyle('Barlow-Regular', 17, 24),
  caption: createStyle('Barlow-Regular', 14, 19),
};

/** Running text follows the system font size furthest. The largest styles do not grow. */
export const getMaxFontScale = (variant) =>
  ({ display: 1, banner: 1, body: 2, caption: 2 })[variant] ?? 1.3;
