import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

const LOOKS = {
  primary: { ground: colors.primary, edge: colors.primary, ink: 'onColor' },
  outlined: { ground: colors.surface, edge: colors.primary, ink: 'primary' },
  danger: { ground: colors.danger, edge: colors.danger, ink: 'onColor' },
  link: { ground: 'transparent', edge: 'transparent', ink: 'primary' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  /** Disables the button, and is written under it. */
  disabledReason?: string;
}

/** What a notice or an empty state offers to do. */
export type Action = Pick<Props, 'label' | 'onPress'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabledReason,
}: Props) {
  const { ground, edge, ink } = LOOKS[variant];
  const isLink = variant === 'link';
  const isCramped = useIsCramped();
  return (
    <View style={styles.stack}>
      <Tappable
        aria-busy={busy}
        disabled={busy || !!disabledReason}
        onPress={() => onPress()}
        style={[
          styles.button,
          { backgroundColor: ground, borderColor: edge },
          isLink && styles.link,
          !!disabledReason && styles.disabled,
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {!busy && !isCramped && icon && (
          <Icon name={icon} size={18} color={colors[ink]} />
        )}
        <AppText
          variant={isLink ? 'label' : 'strong'}
          color={ink}
          center
          style={styles.label}
        >
          {label}
        </AppText>
      </Tappable>
      {!!disabledReason && (
        <AppText variant="detail" color="textSoft" center>
          {disabledReason}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { maxWidth: '100%', gap: space.sm },
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  link: { minHeight: sizes.target, paddingHorizontal: space.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
