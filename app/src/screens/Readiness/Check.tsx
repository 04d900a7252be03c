import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useIsCramped } from '../../components/useIsCramped';
import { colors, space } from '../../styles/theme';

/** One thing that is in order. */
export function Check({ label }: { label: string }) {
  const isCramped = useIsCramped();
  return (
    <View style={[styles.check, !isCramped && styles.indented]}>
      <Icon name="check-circle" size={16} color={colors.success} />
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  // In line with the icon of a notice.
  indented: { paddingHorizontal: space.md },
  label: { flex: 1 },
});
