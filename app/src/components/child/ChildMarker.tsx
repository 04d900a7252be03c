import { StyleSheet, View } from 'react-native';
import type { ChildFace } from '../../hooks/useWatches';
import { colors, radius, shadows } from '../../styles/theme';
import { ChildPortrait } from './ChildPortrait';

/** From its tip to the top of its shadow. */
export const PIN_HEIGHT = 68;

const STATE_COLORS = {
  fresh: undefined,
  stale: colors.stale,
  sos: colors.danger,
};

interface Props {
  child: ChildFace;
  state: keyof typeof STATE_COLORS;
}

/** The child's pin. Anchor it by its bottom. */
export function ChildMarker({ child, state }: Props) {
  const color = STATE_COLORS[state];
  // A photo hides the colour of the disc, so the rim carries it.
  const rim = (child.photoUrl && color) || colors.surface;
  return (
    <View testID={`child-marker-${state}`} style={styles.marker}>
      <View style={[styles.head, { backgroundColor: rim }]}>
        <View style={state === 'stale' && !!child.photoUrl && styles.faded}>
          <ChildPortrait child={child} size={44} color={color} />
        </View>
      </View>
      <View style={[styles.point, { borderTopColor: rim }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android draws a marker into a bitmap of its own size: leave room for the shadow.
  marker: { alignItems: 'center', paddingTop: 6, paddingHorizontal: 6 },
  head: { padding: 4, borderRadius: radius.round, boxShadow: shadows.marker },
  faded: { opacity: 0.45 },
  point: {
    marginTop: -2,
    borderTopWidth: 11,
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
