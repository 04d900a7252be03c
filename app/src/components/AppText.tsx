import { StyleSheet, type TextProps } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import {
  colors,
  textGrowth,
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
  const { Text } = useDevice().text;
  const toLargest = Math.max(
    1,
    textGrowth.largest / typeScale[variant].fontSize,
  );
  return (
    <Text
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.min(textGrowth.most, toLargest)}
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
