import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';

const TONES = {
  surface: { value: 'onSurface', secondary: 'onSurfaceVariant' },
  hero: { value: 'onHero', secondary: 'onHeroVariant' },
  run: { value: 'onHero', secondary: 'onRunVariant' },
  empty: { value: 'outline', secondary: 'onSurfaceVariant' },
  error: { value: 'error', secondary: 'onSurfaceVariant' },
};

const MIN_DISPLAY_SIZE = 56;
const getUnitSize = (size) => Math.min(24, Math.max(14, 10 + size / 8));

/** A number with an optional label and unit. A screen reader reads `description` in its place. */
export function Figure({ label, value, unit, size, description, tone = 'surface', ...props }) {
  const roles = TONES[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={[label, description].filter(Boolean).join(', ')}
      {...props}
    >
      {label && (
        <Text variant="label" color={roles.secondary} numberOfLines={1}>
          {label}
        </Text>
      )}
      <View style={styles.row}>
        <Text
          variant={size >= MIN_DISPLAY_SIZE ? 'display' : 'figure'}
          size={size}
          color={roles.value}
          allowFontScaling={false}
        >
          {value}
        </Text>
        {unit && (
          <Text
            variant="item"
            size={getUnitSize(size)}
            color={roles.secondary}
            allowFontScaling={false}
          >
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
});
