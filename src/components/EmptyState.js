import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';
import { getLaneStroke, useScreenSize } from '../theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { ScreenBody, ScreenFooter } from './Screen.js';
import { Text } from './Text.js';

const TRACK_WIDTH = 264;
const TRACK_HEIGHT = 168;
const LANE_INSETS = [2, 16, 30, 44];

function TrackBadge({ icon }) {
  const { colors } = useTheme();
  const scale = useScreenSize().isShort ? 0.8 : 1;
  return (
    <View aria-hidden style={styles.badge}>
      <Svg
        width={TRACK_WIDTH * scale}
        height={TRACK_HEIGHT * scale}
        viewBox={`0 0 ${TRACK_WIDTH} ${TRACK_HEIGHT}`}
      >
        {LANE_INSETS.map((inset, index) => (
          <Rect
            key={inset}
            x={inset}
            y={inset}
            width={TRACK_WIDTH - 2 * inset}
            height={TRACK_HEIGHT - 2 * inset}
            rx={TRACK_HEIGHT / 2 - inset}
            fill={index === 0 ? colors.heroBackground : 'none'}
            {...getLaneStroke(colors, index)}
          />
        ))}
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} color="onHero" size={44 * scale} />
      </View>
    </View>
  );
}

/** Fills a Screen that has nothing else to show, and says what to do next. */
export function EmptyState({ icon, title, body, actionLabel, onAction }) {
  return (
    <>
      <ScreenBody hasFooter>
        <View style={styles.content}>
          <TrackBadge icon={icon} />
          <Text role="heading" variant="headline" size={34} style={styles.text}>
            {title}
          </Text>
          <Text color="onSurfaceVariant" style={styles.text}>
            {body}
          </Text>
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button label={actionLabel} onPress={onAction} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 12 },
  badge: { alignItems: 'center', justifyContent: 'center', marginBottom: 20 },
  icon: { position: 'absolute' },
  text: { textAlign: 'center' },
});
