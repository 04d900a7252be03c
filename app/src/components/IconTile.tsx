import { StyleSheet, View } from 'react-native';
import { colors, radius, tints, type Tint } from '../styles/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tint }: { icon: IconName; tint: Tint }) {
  return (
    <View style={[styles.tile, { backgroundColor: tints[tint] }]}>
      <Icon name={icon} size={18} color={colors.onColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: radius.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
