import { StyleSheet, View } from 'react-native';
import { ChildPortrait } from '../child/ChildPortrait';
import type { ChildFace } from '../../hooks/useWatches';
import { colors, radius, translucent } from '../../styles/theme';

/** In place of the map, which would suggest a place where the child may not be. */
export function NoPosition({ child }: { child: ChildFace }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.middle]}>
      <View style={styles.halo}>
        <View style={styles.halo}>
          <ChildPortrait child={child} size={88} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    padding: 26,
    borderRadius: radius.round,
    backgroundColor: translucent(colors.accentBright, 0.14),
  },
});
