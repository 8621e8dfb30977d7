import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Icon, IconLabel } from '../../components/index.js';
import { ACCENT_LANE_INDEX, getLaneStroke, LANE_RADII, lightTheme } from '../../theme/index.js';

// The three slides show one running track: its first bend, its straight and its second bend.
const { colors } = lightTheme;
const LANE_STROKE_SCALE = 1.2;
const BEND_OFFSET_FRACTION = 0.14;
// Bar heights of music that dips for a cue.
const WAVEFORM = [
  0.5, 0.8, 0.6, 1, 0.7, 0.9, 0.2, 0.14, 0.2, 0.14, 0.2, 0.8, 1, 0.6, 0.9, 0.7, 0.45,
];

function getLanePath(slideName, { width, centerY }, radius) {
  const [top, bottom] = [centerY - radius, centerY + radius];
  if (slideName === 'headphones') return `M0 ${top}H${width}M0 ${bottom}H${width}`;
  const isFirstBend = slideName === 'pacing';
  const edgeX = isFirstBend ? width : 0;
  const sweepFlag = isFirstBend ? 0 : 1;
  const bendX = getBendX(slideName, width);
  return `M${edgeX} ${top}H${bendX}A${radius} ${radius} 0 0 ${sweepFlag} ${bendX} ${bottom}H${edgeX}`;
}

const getBendX = (slideName, width) =>
  width * (0.5 + (slideName === 'pacing' ? 1 : -1) * BEND_OFFSET_FRACTION);

function getRunnerPosition(slideName, { width, centerY }, radius) {
  if (slideName === 'headphones') return { cx: width / 2, cy: centerY - radius };
  return {
    cx: getBendX(slideName, width) + (slideName === 'pacing' ? -radius : radius),
    cy: centerY,
  };
}

const Chip = (props) => <IconLabel style={styles.chip} {...props} />;

function PacingContent() {
  const { t } = useTranslation();
  return (
    <>
      <Chip icon="chevron-double-up" color="paceFast">
        {t('speech.fast')}
      </Chip>
      <Chip icon="check" color="paceOn">
        {t('speech.onTarget')}
      </Chip>
      <Chip icon="flag-checkered" color="primary">
        {t('onboarding.sampleSplit')}
      </Chip>
    </>
  );
}

function HeadphonesContent() {
  const { t } = useTranslation();
  return (
    <>
      <Svg width={WAVEFORM.length * 13 - 6} height={64}>
        {WAVEFORM.map((level, index) => (
          <Rect
            key={index}
            x={index * 13}
            y={32 * (1 - level)}
            width={7}
            height={64 * level}
            rx={3.5}
            fill={level < 0.3 ? colors.accent : colors.onHero}
          />
        ))}
      </Svg>
      <Chip icon="headphones" color="primary">
        {t('onboarding.sampleSplit')}
      </Chip>
    </>
  );
}

function LocationContent({ icon }) {
  const { t } = useTranslation();
  return (
    <>
      <Icon name={icon} color="onHero" size={68} />
      <Chip icon="lock-outline" color="primary">
        {t('onboarding.samplePrivacy')}
      </Chip>
    </>
  );
}

const CONTENTS = {
  pacing: PacingContent,
  headphones: HeadphonesContent,
  location: LocationContent,
};

export function Illustration({ slideName, locationIcon, width, height, topInset }) {
  const outerRadius = Math.min((height - topInset) / 2 - 4, width / 2);
  const frame = { width, centerY: (height + topInset) / 2 };
  const runnerPosition = getRunnerPosition(
    slideName,
    frame,
    outerRadius * LANE_RADII[ACCENT_LANE_INDEX],
  );
  const Content = CONTENTS[slideName];
  const contentOffsetX = slideName === 'headphones' ? 0 : getBendX(slideName, width) - width / 2;
  const contentStyle = {
    top: topInset,
    transform: [{ translateX: contentOffsetX }, { scale: Math.min(1, outerRadius / 190) }],
  };
  return (
    <View aria-hidden style={[styles.illustration, { height }]}>
      <Svg width={width} height={height}>
        {LANE_RADII.map((fraction, index) => (
          <Path
            key={fraction}
            d={getLanePath(slideName, frame, outerRadius * fraction)}
            fill="none"
            {...getLaneStroke(colors, index, LANE_STROKE_SCALE)}
          />
        ))}
        <Circle {...runnerPosition} r={outerRadius * 0.13} fill={colors.accent} opacity={0.28} />
        <Circle {...runnerPosition} r={outerRadius * 0.08} fill={colors.accent} />
      </Svg>
      <View style={[styles.content, contentStyle]}>
        <ThemeProvider theme={lightTheme}>
          <Content icon={locationIcon} />
        </ThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { overflow: 'hidden', backgroundColor: colors.heroBackground },
  content: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
  },
  chip: {
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
});
