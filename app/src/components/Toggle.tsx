import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes } from '../styles/theme';
import { Tappable } from './Tappable';

interface TrackProps {
  checked: boolean;
  disabled?: boolean;
}

/** Only the drawing, for a larger control that is itself the switch. */
export function ToggleTrack({ checked, disabled }: TrackProps) {
  return (
    <View
      style={[styles.track, checked && styles.on, disabled && styles.disabled]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

interface Props extends TrackProps {
  label: string;
  onChange: (checked: boolean) => void;
}

export function Toggle({ label, checked, disabled, onChange }: Props) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <ToggleTrack checked={checked} disabled={disabled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center' },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.switchOn },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
