import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { Child } from '../../hooks/useWatches';
import {
  colors,
  radius,
  shadows,
  sizes,
  space,
  textGrowth,
} from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { ChildPortrait } from './ChildPortrait';

interface Props extends Omit<ComponentProps<typeof Tappable>, 'style'> {
  child: Child;
  filled?: boolean;
  icon?: IconName;
}

export function ChildPill({ child, filled, icon, ...control }: Props) {
  return (
    <Tappable style={[styles.pill, filled && styles.filled]} {...control}>
      <ChildPortrait
        child={child}
        size={28}
        color={filled ? colors.accent : undefined}
      />
      <AppText
        variant="strong"
        color={filled ? 'onColor' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={textGrowth.bar}
        style={styles.name}
      >
        {child.childName}
      </AppText>
      {icon && <Icon name={icon} size={18} color={colors.text} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.target,
    maxWidth: 144,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: 14,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  filled: { backgroundColor: colors.primary },
  name: { flexShrink: 1 },
});
