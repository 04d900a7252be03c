import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

interface Props {
  icon: IconName;
  label: string;
  /** What a screen reader says, when the label leans on its icon. */
  spokenAs?: string;
  onPress: () => void;
  /** Filled while its mode is on. The label should say so too. */
  active?: boolean;
  busy?: boolean;
}

/** A quick action: a square icon over its label. */
export function Shortcut({
  icon,
  label,
  spokenAs,
  onPress,
  active,
  busy,
}: Props) {
  const ink = active ? colors.onColor : colors.accent;
  const flexBasis = useIsCramped() ? '50%' : '25%';
  return (
    <Tappable
      aria-label={spokenAs}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      style={[styles.shortcut, { flexBasis }]}
    >
      <View style={[styles.square, active && styles.active]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          <Icon name={icon} size={22} color={ink} />
        )}
      </View>
      <AppText variant="caption" center>
        {label}
      </AppText>
    </Tappable>
  );
}

export function ShortcutRow({ children }: { children?: ReactNode }) {
  if (Children.toArray(children).length === 0) return null;
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: 6 },
  square: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentSoft,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accent },
});
