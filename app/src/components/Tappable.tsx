import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, and shows that it is pressed. */
export function Tappable({ role = 'button', style, ...pressable }: Props) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
