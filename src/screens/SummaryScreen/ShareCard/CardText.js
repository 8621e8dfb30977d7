import { Text } from 'react-native';
import { lightColors, TEXT_STYLES } from '../../../theme/index.js';

/** Text that looks the same in both themes and at every system font size. */
export function CardText({ variant, size, isSecondary, style, ...props }) {
  const { fontFamily, textTransform } = TEXT_STYLES[variant];
  const textStyle = {
    fontFamily,
    textTransform,
    fontSize: size,
    lineHeight: size * 1.2,
    letterSpacing: variant === 'label' ? size * 0.08 : 0,
    color: isSecondary ? lightColors.onHeroVariant : lightColors.onHero,
  };
  return <Text allowFontScaling={false} style={[textStyle, style]} {...props} />;
}
