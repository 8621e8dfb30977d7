import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, a label and pressed feedback. */
export function Touchable({ label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
