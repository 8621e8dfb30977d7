import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** An icon followed by text. Other props go to the row. */
export function IconLabel({
  icon,
  color,
  iconColor = color,
  iconSize = 18,
  variant = 'detailStrong',
  style,
  children,
  ...props
}) {
  return (
    <View style={[styles.row, style]} {...props}>
      <Icon name={icon} color={iconColor} size={iconSize} />
      <Text variant={variant} color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
