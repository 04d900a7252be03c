import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../styles/theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  onPress: () => void;
}

export function GradientTile({ icon, title, detail, onPress }: Props) {
  // Half the screen is too narrow for a word in large text.
  const isWide = useIsCramped();
  return (
    <Tappable
      onPress={() => onPress()}
      style={[styles.cell, isWide && styles.wide]}
    >
      <Gradient name="tile" style={styles.tile}>
        <View style={styles.disc}>
          <Icon name={icon} color={colors.onColor} />
        </View>
        <AppText variant="strong" color="onColor">
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="onColor">
            {detail}
          </AppText>
        )}
      </Gradient>
    </Tappable>
  );
}

/** Lays its tiles out two by two. */
export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    borderRadius: radius.tile,
    boxShadow: shadows.floating,
  },
  wide: { flexBasis: '100%' },
  tile: {
    flexGrow: 1,
    minHeight: 134,
    gap: 2,
    padding: space.lg,
    borderRadius: radius.tile,
  },
  disc: {
    width: sizes.target,
    height: sizes.target,
    marginBottom: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onColorVeil,
  },
});
