import {
  AMBER,
  applyAlpha,
  BLUE,
  getTone,
  GREEN,
  MINT,
  NAVY,
  ORANGE,
  PALE_BLUE,
  RED,
  SLATE,
  VIOLET,
  WHITE,
} from './palette.js';

// Roles drawn on a saturated background, which is dark in both themes.
const heroColors = {
  onHero: WHITE,
  onHeroVariant: getTone(PALE_BLUE, 88),
  heroLane: applyAlpha(WHITE, 0.16),
  heroPanel: getTone(BLUE, 18),
  accent: getTone(MINT, 59),
  onAccent: getTone(MINT, 10),
  runPanel: applyAlpha(getTone(NAVY, 0), 0.2),
  runTrack: applyAlpha(WHITE, 0.24),
  runBand: applyAlpha(WHITE, 0.7),
  onRunVariant: applyAlpha(WHITE, 0.92),
  backdrop: applyAlpha(getTone(NAVY, 4), 0.64),
};

export const lightColors = {
  ...heroColors,
  background: getTone(NAVY, 97),
  surface: WHITE,
  onSurface: getTone(NAVY, 12),
  onSurfaceVariant: getTone(SLATE, 40),
  outline: getTone(SLATE, 56),
  outlineVariant: getTone(NAVY, 91),
  primary: getTone(BLUE, 44),
  onPrimary: WHITE,
  primaryContainer: getTone(PALE_BLUE, 94),
  heroBackground: getTone(BLUE, 29),
  paceOn: getTone(GREEN, 25),
  paceFast: getTone(ORANGE, 37),
  paceSlow: getTone(VIOLET, 53),
  error: getTone(RED, 41),
  onError: WHITE,
  inverseSurface: getTone(NAVY, 16),
  inverseOnSurface: getTone(PALE_BLUE, 97),
};

export const darkColors = {
  ...heroColors,
  background: getTone(NAVY, 9),
  surface: getTone(NAVY, 15),
  onSurface: getTone(PALE_BLUE, 97),
  onSurfaceVariant: getTone(SLATE, 71),
  outline: getTone(SLATE, 52),
  outlineVariant: getTone(NAVY, 24),
  primary: getTone(PALE_BLUE, 83),
  onPrimary: getTone(BLUE, 16),
  primaryContainer: getTone(NAVY, 25),
  heroBackground: getTone(BLUE, 35),
  paceOn: getTone(MINT, 59),
  paceFast: getTone(AMBER, 68),
  paceSlow: getTone(VIOLET, 81),
  error: getTone(RED, 77),
  onError: getTone(RED, 12),
  inverseSurface: getTone(PALE_BLUE, 95),
  inverseOnSurface: getTone(NAVY, 12),
};

export const PACE_COLOR_ROLES = { on_target: 'paceOn', fast: 'paceFast', slow: 'paceSlow' };

// The same in both themes, so a colour means one thing at a glance.
export const RUN_BACKGROUNDS = {
  waiting: lightColors.heroBackground,
  warmup: lightColors.heroBackground,
  on_target: lightColors.paceOn,
  fast: lightColors.paceFast,
  slow: lightColors.paceSlow,
  auto_paused: getTone(SLATE, 30),
  paused: getTone(SLATE, 30),
  signal_lost: getTone(NAVY, 18),
};
