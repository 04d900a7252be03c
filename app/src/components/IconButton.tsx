import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes } from '../styles/theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const LOOKS = {
  soft: { ground: colors.primarySoft, ink: colors.primary },
  floating: { ground: colors.surface, ink: colors.primary },
  danger: { ground: colors.primarySoft, ink: colors.danger },
  onColor: { ground: colors.onColorVeil, ink: colors.onColor },
};

interface Props {
  icon: IconName;
  /** What a screen reader says. With a badge, it includes the count. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  busy?: boolean;
  badge?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  busy = false,
  badge = 0,
}: Props) {
  const { ground, ink } = LOOKS[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: ground },
        variant === 'floating' && styles.floating,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon name={icon} color={ink} />
      )}
      <Badge count={badge} style={styles.badge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { boxShadow: shadows.floating },
  badge: { position: 'absolute', top: -4, right: -4 },
});
