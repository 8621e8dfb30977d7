import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { HeroStatusBar, PaceFigure, useBottomPadding } from '../../components/index.js';
import { describePace, formatPace, isPaceKnown } from '../../format/index.js';
import { keepScreenAwake, selectActiveRun } from '../../redux/index.js';
import {
  getMaxFontScale,
  RUN_BACKGROUNDS,
  SCREEN_MARGIN,
  useScreenSize,
} from '../../theme/index.js';
import { PaceGauge } from './PaceGauge.js';
import { RunControls } from './RunControls.js';
import { StatusHeading } from './StatusHeading.js';
import { GoalBar, NoticeBar } from './TopBar.js';
import { TotalsPanel } from './TotalsPanel.js';
import { useNotice } from './useNotice.js';

// The screen never scrolls. Labels and controls keep their size, and the figures share the rest.
const CONTROLS_HEIGHT = 180;
const LABELS_HEIGHT = 110;
const FIGURES_HEIGHT = 460;
const MIN_HINT_SCALE = 0.62;
const CROSS_FADE_DURATION_MS = 500;

function useRunLayout() {
  const { height, fontScale } = useWindowDimensions();
  const { widthScale } = useScreenSize();
  const paddingTop = useSafeAreaInsets().top + 4;
  const paddingBottom = useBottomPadding();
  const fixedHeight =
    CONTROLS_HEIGHT + LABELS_HEIGHT * Math.min(fontScale, getMaxFontScale('label'));
  const heightScale = (height - paddingTop - paddingBottom - fixedHeight) / FIGURES_HEIGHT;
  return { scale: Math.min(widthScale, heightScale), paddingStyle: { paddingTop, paddingBottom } };
}

// The last snapshot stays on screen while the screen animates out after the run has ended.
const isSameOrEnded = (previousRun, nextRun) => nextRun === null || nextRun === previousRun;

export function RunScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const run = useSelector(selectActiveRun, isSameOrEnded);
  const { scale, paddingStyle } = useRunLayout();
  const { noticeName, showHoldHint } = useNotice(run);
  const backgroundColor = RUN_BACKGROUNDS[run.status];
  const backgroundStyle = useAnimatedStyle(
    () => ({ backgroundColor: withTiming(backgroundColor, { duration: CROSS_FADE_DURATION_MS }) }),
    [backgroundColor],
  );

  useEffect(() => dispatch(keepScreenAwake()), [dispatch]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type === 'GO_BACK') event.preventDefault();
      }),
    [navigation],
  );

  const isWidePace = formatPace(run.paceSecPerKm).length > 4;
  const paceSize = 168 * scale;
  return (
    <Animated.View style={[styles.screen, paddingStyle, backgroundStyle]}>
      <HeroStatusBar />
      {noticeName ? <NoticeBar noticeName={noticeName} /> : <GoalBar run={run} />}
      <StatusHeading run={run} scale={scale} hasHint={scale >= MIN_HINT_SCALE} />
      <View>
        <PaceFigure
          paceSecPerKm={run.paceSecPerKm}
          description={`${t('run.currentPace')}, ${describePace(run.paceSecPerKm)}`}
          tone="run"
          size={isWidePace ? paceSize * 0.78 : paceSize}
          style={[
            styles.pace,
            { height: paceSize * 1.05 },
            !isPaceKnown(run.paceSecPerKm) && styles.unknownPace,
          ]}
        />
        <PaceGauge
          paceSecPerKm={run.paceSecPerKm}
          goalPaceSecPerKm={run.goalPaceSecPerKm}
          backgroundColor={backgroundColor}
        />
      </View>
      <TotalsPanel run={run} scale={scale} />
      <RunControls run={run} onFinishTap={showHoldHint} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', paddingHorizontal: SCREEN_MARGIN },
  pace: { justifyContent: 'center' },
  unknownPace: { opacity: 0.5 },
});
