import { StyleSheet, View } from 'react-native';
import { ChildPortrait } from '../child/ChildPortrait';
import { Wash } from '../Wash';
import type { MapViewProps } from '../../device/map';
import type { ChildFace } from '../../hooks/useWatches';
import { colors, radius, translucent } from '../../styles/theme';

interface Props extends Pick<MapViewProps, 'covered'> {
  child: ChildFace;
}

/** In place of the map, which would suggest a place where the child may not be. */
export function NoPosition({ child, covered }: Props) {
  return (
    <>
      <Wash />
      <View style={[styles.middle, covered]}>
        <View style={styles.halo}>
          <View style={styles.halo}>
            <ChildPortrait child={child} size={88} />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  middle: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    padding: 26,
    borderRadius: radius.round,
    backgroundColor: translucent(colors.accentBright, 0.14),
  },
});
