import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, color, label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} size={25} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
