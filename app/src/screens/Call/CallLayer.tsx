import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShownCall } from '../../contexts/CallContext';
import { CoveredContext } from '../../contexts/CoveredContext';
import { useDestination } from '../../contexts/DestinationContext';
import { CallScreen } from '.';

/** Lays the call over whatever screen is open, which stays as it was underneath. */
export function CallLayer({ children }: PropsWithChildren) {
  const shown = useShownCall();
  const { destination } = useDestination();
  const isCovered = shown !== null && !shown.view.minimized;

  const giveWay = useEffectEvent(() => {
    shown?.call.setMinimized(true);
    shown?.call.dismiss();
  });
  useEffect(() => {
    if (destination?.screen === 'SosDetail') giveWay();
  }, [destination]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.app}>
        <CoveredContext value={isCovered}>{children}</CoveredContext>
      </View>
      {isCovered && <CallScreen {...shown} />}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
