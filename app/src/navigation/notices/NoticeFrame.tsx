import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Holds notices over every screen. Screens keep clear of them as they do of the status bar. */
export function NoticeFrame({
  notices,
  children,
}: PropsWithChildren<{ notices: ReactNode }>) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const clear = useMemo(
    () => ({ ...insets, top: insets.top + height }),
    [insets, height],
  );
  return (
    <View style={styles.frame}>
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[styles.notices, { top: insets.top }]}
      >
        {notices}
      </View>
      <SafeAreaInsetsContext value={clear}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  notices: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
});
