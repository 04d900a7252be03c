import { StyleSheet, View } from 'react-native';
import { colors, radius, tints } from '../styles/theme';
import { Icon } from './Icon';

/** Stands for the Family group, where a person would have their `Portrait`. */
export function GroupPortrait({ size = 40 }: { size?: number }) {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name="users" size={size * 0.45} color={colors.onColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tints.sky,
  },
});
