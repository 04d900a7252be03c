import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radius, tints, textGrowth } from '../../styles/theme';

interface Props {
  /** Several where the child came back to one place. */
  numbers: number[];
  chosen: boolean;
}

export function StopNumber({ numbers, chosen }: Props) {
  return (
    <View style={[styles.disc, chosen && styles.chosen]}>
      <AppText
        variant="chip"
        color="onColor"
        numberOfLines={1}
        maxFontSizeMultiplier={textGrowth.bar}
      >
        {numbers.join(' · ')}
      </AppText>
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
