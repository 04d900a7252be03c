import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChildPills } from '../../components/child/ChildPills';
import { useClearance } from '../../components/useClearance';
import { AlertsBell } from './AlertsBell';

export const TopBar = memo(function TopBar({ familyId }: { familyId: string }) {
  const { top } = useClearance();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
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
