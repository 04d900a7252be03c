import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

interface Props {
  icon: IconName;
  ground: string;
  title: string;
  detail: string;
  /** What a tap does, for a screen reader. */
  purpose?: string;
  onPress: () => void;
}

/** Leads, from any screen, to something that is going on. */
export function FloatingBanner({
  icon,
  ground,
  title,
  detail,
  purpose,
  onPress,
}: Props) {
  // In large text the icon and the title alone show, so that the screen under it stays usable.
  const isCramped = useIsCramped();
  return (
    <Tappable
      aria-label={[title, detail, purpose].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.banner, { backgroundColor: ground }]}
    >
      <Icon name={icon} color={colors.onColor} />
      <View style={styles.texts}>
        <AppText
          variant={isCramped ? 'label' : 'strong'}
          color="onColor"
          numberOfLines={isCramped ? 2 : 1}
        >
          {title}
        </AppText>
        {!isCramped && (
          <AppText variant="detail" color="onColor" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
      {!isCramped && <Icon name="chevron-right" color={colors.onColor} />}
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
