import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChildPills } from '../../components/child/ChildPills';
import { AlertsBell } from './AlertsBell';

export const TopBar = memo(function TopBar({ familyId }: { familyId: string }) {
  return (
    <View style={styles.bar}>
      <ChildPills />
      <AlertsBell familyId={familyId} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
