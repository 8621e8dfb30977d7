import {
  amber,
  applyAlpha,
  blue,
  green,
  mint,
  navy,
  orange,
  paleBlue,
  red,
  slate,
  violet,
  WHITE,
} from './palette.js';

// Roles drawn on a saturated background, which is dark in both themes.
const heroColors = {
  onHero: WHITE,
  onHeroVariant: paleBlue(88),
  heroLane: applyAlpha(WHITE, 0.16),
  heroPanel: blue(18),
  accent: mint(59),
  onAccent: mint(10),
  runPanel: applyAlpha(navy(0), 0.2),
  runTrack: applyAlpha(WHITE, 0.24),
  runBand: applyAlpha(WHITE, 0.7),
  onRunVariant: applyAlpha(WHITE, 0.92),
  backdrop: applyAlpha(navy(4), 0.64),
};

export const lightColors = {
  ...heroColors,
  background: navy(97),
  surface: WHITE,
  onSurface: navy(12),
  onSurfaceVariant: slate(40),
  outline: slate(56),
  outlineVariant: navy(91),
  primary: blue(44),
  onPrimary: WHITE,
  primaryContainer: paleBlue(94),
  heroBackground: blue(29),
  paceOn: green(25),
  paceFast: orange(37),
  paceSlow: violet(53),
  error: red(41),
  onError: WHITE,
  inverseSurface: navy(16),
  inverseOnSurface: paleBlue(97),
};

export const darkColors = {
  ...heroColors,
  background: navy(9),
  surface: navy(15),
  onSurface: paleBlue(97),
  onSurfaceVariant: slate(71),
  outline: slate(52),
  outlineVariant: navy(24),
  primary: paleBlue(83),
  onPrimary: blue(16),
  primaryContainer: navy(25),
  heroBackground: blue(35),
  paceOn: mint(59),
  paceFast: amber(68),
  paceSlow: violet(81),
  error: red(77),
  onError: red(12),
  inverseSurface: paleBlue(95),
  inverseOnSurface: navy(12),
};

export const PACE_COLOR_ROLES = { on_target: 'paceOn', fast: 'paceFast', slow: 'paceSlow' };

// The same in both themes, so a colour means one thing at a glance.
export const RUN_BACKGROUNDS = {
  waiting: lightColors.heroBackground,
  warmup: lightColors.heroBackground,
  on_target: lightColors.paceOn,
  fast: lightColors.paceFast,
  slow: lightColors.paceSlow,
  auto_paused: slate(30),
  paused: slate(30),
  signal_lost: navy(18),
};
