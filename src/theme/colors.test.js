import Color from 'color';
import { darkColors, lightColors, RUN_BACKGROUNDS } from './colors.js';

const MIN_CONTRAST = 4.5;
const PACE_ROLES = ['paceOn', 'paceFast', 'paceSlow'];
const SURFACE_TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'error', ...PACE_ROLES];

const TEXT_ROLES_BY_BACKGROUND = {
  background: SURFACE_TEXT_ROLES,
  surface: SURFACE_TEXT_ROLES,
  primary: ['onPrimary'],
  primaryContainer: ['primary', 'onSurface', 'onSurfaceVariant'],
  outlineVariant: ['onSurfaceVariant'],
  error: ['onError'],
  inverseSurface: ['inverseOnSurface'],
  heroBackground: ['onHero', 'onHeroVariant', 'accent'],
  heroPanel: ['onHero', 'onHeroVariant'],
  accent: ['onAccent'],
  onHero: ['heroPanel'],
  onHeroVariant: ['heroPanel'],
};

function getContrast(textColor, backgroundColor) {
  const text = Color(textColor);
  const background = Color(backgroundColor);
  return background.mix(text.alpha(1), text.alpha()).contrast(background);
}

const ROLE_PAIRS = Object.entries(TEXT_ROLES_BY_BACKGROUND).flatMap(([backgroundRole, textRoles]) =>
  textRoles.map((textRole) => [textRole, backgroundRole]),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (themeName, colors) => {
  test.each(ROLE_PAIRS)('%s on %s has a contrast of 4.5:1', (textRole, backgroundRole) => {
    expect(getContrast(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

test.each(Object.entries(RUN_BACKGROUNDS))(
  'the dimmest text on the %s Run screen has a contrast of 4.5:1',
  (status, background) => {
    expect(getContrast(lightColors.onRunVariant, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test.each(PACE_ROLES)('%s on the share card has a contrast of 4.5:1', (role) => {
  expect(getContrast(darkColors[role], darkColors.heroPanel)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
