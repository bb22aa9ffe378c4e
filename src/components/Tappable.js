import { Pressable, StyleSheet } from 'react-native';

export const Tappable = ({ role = 'button', label, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
