import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import {
  colors,
  textGrowth,
  typeScale,
  type ColorName,
  type TextVariant,
} from '../styles/theme';

const MostGrowth = createContext<number>(textGrowth.most);

/** Text in here grows less, since it takes its room from what scrolls. */
export function Pinned({ children }: { children: ReactNode }) {
  return <MostGrowth value={textGrowth.pinned}>{children}</MostGrowth>;
}

/** Lifts that limit for a sheet, which may open from something pinned. */
export function Unpinned({ children }: { children: ReactNode }) {
  return <MostGrowth value={textGrowth.most}>{children}</MostGrowth>;
}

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
      maxFontSizeMultiplier={Math.min(use(MostGrowth), toLargest)}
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
