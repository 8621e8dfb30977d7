import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';
import { createBarScale, getPaceStatus, getSplitRows, groupSplitPaces } from '../format/index.js';
import { PACE_COLOR_ROLES } from '../theme/index.js';

const HEIGHT = 34;
const MAX_BAR_COUNT = 11;
const MAX_BAR_PITCH = 11;
const BAR_FILL_FRACTION = 0.66;

/** A run's splits as small upright bars. Taller is faster. */
export function SplitSparkline({ run, width = 66 }) {
  const { colors } = useTheme();
  // A short last split says little about pace, so it is drawn only when it is the whole run.
  const rows = getSplitRows(run).rows.filter((row) => !row.isPartial || row.index === 1);
  const paces = groupSplitPaces(rows, MAX_BAR_COUNT);
  const getBarFraction = createBarScale(paces, run.goalPaceSecPerKm);
  const barPitch = Math.min(MAX_BAR_PITCH, width / paces.length);
  const barWidth = barPitch * BAR_FILL_FRACTION;
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      {paces.map((pace, index) => (
        <Rect
          key={index}
          x={width - barWidth - (paces.length - 1 - index) * barPitch}
          y={HEIGHT * (1 - getBarFraction(pace))}
          width={barWidth}
          height={HEIGHT * getBarFraction(pace)}
          rx={barWidth / 2.5}
          fill={colors[PACE_COLOR_ROLES[getPaceStatus(pace, run.goalPaceSecPerKm)]]}
        />
      ))}
    </Svg>
  );
}
