import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Card, Icon, Text, Touchable } from '../../components/index.js';
import { createThemedStyles } from '../../theme/index.js';

const THUMB_TRAVEL = 20;

export function SettingsSection({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="onSurfaceVariant">
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

/** A control when it has `onPress`. `children` follow the title and the optional `value`. */
export function SettingsRow({ icon, title, value, color, children, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={value ? `${title}, ${value}` : title}
      style={styles.row}
      {...props}
    >
      <Icon name={icon} color={color ?? 'onSurfaceVariant'} size={22} />
      <View style={styles.text}>
        <Text variant="item" color={color}>
          {title}
        </Text>
        {value && (
          <Text variant="detail" color="onSurfaceVariant">
            {value}
          </Text>
        )}
      </View>
      {children}
    </Container>
  );
}

export function LinkRow(props) {
  return (
    <SettingsRow {...props}>
      <Icon name="chevron-right" color="onSurfaceVariant" size={22} />
    </SettingsRow>
  );
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }] }),
    [isOn],
  );
  return (
    <SettingsRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...props}>
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbStyle]} />
      </View>
    </SettingsRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 8, marginTop: 2 },
  card: { paddingVertical: 0, paddingHorizontal: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 8 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.outlineVariant,
  },
  onTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.outline },
  onThumb: { backgroundColor: colors.onPrimary },
}));
