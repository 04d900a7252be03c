import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../styles/theme';

/** How far content stays from the screen's edges, to clear the status bar, the home bar and the tab bar. */
export function useClearance() {
  const insets = useSafeAreaInsets();
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const aboveHomeBar = Math.max(insets.bottom, sizes.floatingMargin);
  return {
    top: insets.top + space.md,
    bottom: aboveHomeBar + (underTabBar ? sizes.tabBar + space.md : 0),
  };
}
