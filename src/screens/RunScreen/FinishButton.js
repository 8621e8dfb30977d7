import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { BUTTON_SIZES, IconLabel } from '../../components/index.js';
import { playImpactHaptic } from '../../redux/index.js';
import { createThemedStyles } from '../../theme/index.js';

// Long enough that a pocket does not end the run.
const HOLD_DURATION_MS = 1200;

// The fill reports progress, so it runs under reduced motion too.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export function FinishButton({ onFinish, onShortPress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * progress.get()}%` }));

  function completeHold() {
    dispatch(playImpactHaptic());
    onFinish();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('run.finish')}
      accessibilityActions={[{ name: 'activate', label: t('run.finish') }]}
      onAccessibilityAction={completeHold}
      onAccessibilityTap={completeHold}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={completeHold}
      onPress={onShortPress}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0))}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <IconLabel icon="stop" color="onHero" iconSize={22} variant="subtitle" style={styles.label}>
        {t('run.holdToFinish')}
      </IconLabel>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    height: BUTTON_SIZES.large.minHeight,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: BUTTON_SIZES.large.minHeight / 2,
    borderWidth: 2,
    borderColor: colors.runBand,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.runTrack },
  label: { justifyContent: 'center', gap: 4, paddingHorizontal: 8, userSelect: 'none' },
}));
