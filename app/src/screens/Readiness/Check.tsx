import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, space } from '../../styles/theme';

/** One thing that is in order. */
export function Check({ label }: { label: string }) {
  return (
    <View style={styles.check}>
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
    paddingHorizontal: space.md,
  },
  label: { flex: 1 },
});
