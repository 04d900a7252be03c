import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  typeScale,
  type ColorName,
  type TextVariant,
} from '../styles/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  heading?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  center,
  heading,
  style,
  ...text
}: Props) {
  return (
    <Text
      role={heading ? 'heading' : undefined}
      style={[
        typeScale[variant],
        { color: colors[color] },
        center && styles.center,
        style,
      ]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
});
