import { Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getMaxFontScale, TEXT_STYLES } from '../theme/index.js';

/** `variant` is a key of TEXT_STYLES and `color` is a colour role. `size` overrides the variant's. */
export function Text({ variant = 'body', color = 'onSurface', size, style, ...props }) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const sizeStyle = size && {
    fontSize: size,
    lineHeight: Math.round((size * textStyle.lineHeight) / textStyle.fontSize),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyle, sizeStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}
