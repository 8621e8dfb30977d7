import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// Colour roles by variant.
const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  danger: { background: 'error', content: 'onError' },
  text: { content: 'primary' },
  hero: { background: 'onHero', content: 'heroPanel' },
  heroOutline: { border: 'runBand', content: 'onHero' },
  disabled: { background: 'outlineVariant', content: 'onSurfaceVariant' },
};

export const BUTTON_SIZES = {
  small: { minHeight: MIN_TARGET_SIZE, fontSize: 16, iconSize: 18 },
  medium: { minHeight: 56, fontSize: 18, iconSize: 22 },
  large: { minHeight: 72, fontSize: 21, iconSize: 28 },
};

export function Button({
  label,
  icon,
  variant = 'filled',
  size = 'medium',
  disabled,
  isBusy,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, border, content } = VARIANTS[disabled ? 'disabled' : variant];
  const { minHeight, fontSize, iconSize } = BUTTON_SIZES[size];
  const variantStyle = {
    minHeight,
    backgroundColor: colors[background],
    borderColor: colors[border],
    borderWidth: border ? 2 : 0,
  };
  return (
    <Touchable
      label={label}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, variantStyle, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} size={iconSize} />}
      <Text variant="subtitle" size={fontSize} color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: 36,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
