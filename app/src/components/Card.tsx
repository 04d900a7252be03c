import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '../styles/theme';

interface Props extends ViewProps {
  /** `floating` lies over a map; `flush` leaves the padding to its rows. */
  variant?: 'padded' | 'floating' | 'flush';
}

export function Card({ variant = 'padded', style, ...view }: Props) {
  return (
    <View
      style={[
        styles.card,
        variant !== 'flush' && styles.padded,
        variant === 'floating' && styles.floating,
        style,
      ]}
      {...view}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
  floating: { borderRadius: radius.panel, boxShadow: shadows.floating },
});
