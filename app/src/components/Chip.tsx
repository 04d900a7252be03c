import { StyleSheet, View } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import { radius, space, tones, type Tone, textGrowth } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** What a screen reader says, when the icon is part of the meaning. */
  spokenAs?: string;
}

export function Chip({ label, icon, tone = 'neutral', spokenAs }: Props) {
  const { ground, ink } = tones[tone];
  const { useScale } = useDevice().text;
  const iconSize = 14 * Math.min(useScale(), textGrowth.bar);
  return (
    <View
      accessible={!!spokenAs}
      role={spokenAs ? 'img' : undefined}
      aria-label={spokenAs}
      style={[styles.chip, { backgroundColor: ground }]}
    >
      {icon && <Icon name={icon} size={iconSize} color={ink} />}
      <AppText variant="chip" style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
