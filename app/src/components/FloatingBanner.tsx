import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const LINE = {
  color: 'onColor',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.4,
} as const;

interface Props {
  icon: IconName;
  ground: string;
  title: string;
  detail: string;
  onPress: () => void;
}

/** Leads, from any screen, to something that is going on. */
export function FloatingBanner({
  icon,
  ground,
  title,
  detail,
  onPress,
}: Props) {
  return (
    <Tappable
      onPress={() => onPress()}
      style={[styles.banner, { backgroundColor: ground }]}
    >
      <Icon name={icon} color={colors.onColor} />
      <View style={styles.texts}>
        <AppText {...LINE} variant="strong">
          {title}
        </AppText>
        <AppText {...LINE} variant="detail">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" color={colors.onColor} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.sm,
    marginHorizontal: sizes.floatingMargin,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
});
