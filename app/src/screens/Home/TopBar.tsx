import { StyleSheet, View } from 'react-native';
import { ChildPills } from '../../components/child/ChildPills';

export function TopBar() {
  return (
    <View style={styles.bar}>
      <ChildPills />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
