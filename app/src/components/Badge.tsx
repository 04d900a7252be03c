import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../styles/theme';
import { AppText } from './AppText';

interface Props {
  count: number;
  /** Without it, screen readers skip the badge: put the count in the label of its control. */
  spokenAs?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ count, spokenAs, style }: Props) {
  if (count <= 0) return null;
  return (
    <View
      role="img"
      aria-label={spokenAs}
      aria-hidden={!spokenAs}
      style={[styles.badge, style]}
    >
      <AppText variant="tiny" color="onColor" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 21,
    height: 21,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
});
