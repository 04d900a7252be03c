import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { colors, radius, space, textGrowth } from '../../styles/theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  ground?: string;
  /** Makes it a switch. */
  isOn?: boolean;
}

export function CallKey({
  icon,
  label,
  onPress,
  ground = colors.onColorVeil,
  isOn,
}: Props) {
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => void onPress()}
      style={styles.key}
    >
      <View
        style={[
          styles.square,
          { backgroundColor: isOn ? colors.surface : ground },
        ]}
      >
        <Icon
          name={icon}
          size={24}
          color={isOn ? colors.primary : colors.onColor}
        />
      </View>
      <AppText
        variant="caption"
        color="onColor"
        center

        maxFontSizeMultiplier={textGrowth.bar}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

export function CallKeyRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

/** Keeps a double tap on Answer away from Hang up, which comes in the middle. */
export function CallKeyGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', paddingTop: space.md },
  key: {
    flexBasis: 140,
    flexShrink: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: space.xs,
  },
  label: { alignSelf: 'stretch', paddingHorizontal: 2 },
  gap: { width: 60 },
  square: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
