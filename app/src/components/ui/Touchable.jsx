import { Pressable, StyleSheet } from 'react-native';

/** A button with no look of its own, but for showing that it is pressed or off. */
export function Touchable({ role = 'button', label, disabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
