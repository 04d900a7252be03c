import { StyleSheet, View } from 'react-native';
import { AppText, Pinned } from '../../components/AppText';
import { colors, radius, tints } from '../../styles/theme';

interface Props {
  /** Several where the child came back to one place. */
  numbers: number[];
  chosen: boolean;
}

export function StopNumber({ numbers, chosen }: Props) {
  return (
    <View style={[styles.disc, chosen && styles.chosen]}>
      <Pinned>
        <AppText variant="chip" color="onColor" numberOfLines={1}>
          {numbers.join(' · ')}
        </AppText>
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  chosen: { backgroundColor: tints.amber },
});
