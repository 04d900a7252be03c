import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { space } from '../../styles/theme';

export const SilenceChip = ({ label }: { label: string }) => (
  <Chip icon="wifi-off" tone="warning" label={label} />
);

export function SilenceRow({ label }: { label: string }) {
  return (
    <View style={styles.row}>
      <SilenceChip label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
