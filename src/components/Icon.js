import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

/** Decorative: the text or control beside it carries the meaning. `color` is a colour role. */
export function Icon({ name, color = 'onSurface', size = 24 }) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
