import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Gradient } from '../components/Gradient';
import { Tappable } from '../components/Tappable';
import { useClearance } from '../components/useClearance';
import { colors, radius, shadows, sizes, space } from '../styles/theme';

/** Five labels fill a screen this wide, so they grow only on a wider one. */
const FILLED_WIDTH = 340;

interface TabProps extends BottomTabNavigationOptions {
  route: BottomTabBarProps['state']['routes'][number];
  navigation: BottomTabBarProps['navigation'];
  focused: boolean;
}

const TabButton = memo(function TabButton({
  route,
  navigation,
  focused,
  title = '',
  tabBarIcon,
  tabBarBadge = 0,
}: TabProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const unread = Number(tabBarBadge);
  const icon = tabBarIcon?.({
    focused,
    size: 22,
    color: focused ? colors.onColor : colors.textSecondary,
  });

  function open() {
    const press = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!press.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Tappable
      role="tab"
      aria-selected={focused}
      aria-label={
        unread > 0 ? t('tabs.withUnread', { tab: title, unread }) : title
      }
      onPress={open}
      style={styles.tab}
    >
      <Gradient name="sky" style={[styles.tile, !focused && styles.hidden]} />
      {icon}
      <AppText
        variant="tiny"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.max(1, width / FILLED_WIDTH)}
        style={[
          width < FILLED_WIDTH && styles.narrow,
          focused && styles.hidden,
        ]}
      >
        {title}
      </AppText>
      <Badge count={unread} style={styles.badge} />
    </Tappable>
  );
});

export function FloatingTabs({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps) {
  const { bottom } = useClearance();
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...descriptors[route.key]?.options}
          route={route}
          navigation={navigation}
          focused={index === state.index}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: sizes.floatingMargin,
    right: sizes.floatingMargin,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  narrow: { fontSize: 10 },
  tile: {
    position: 'absolute',
    width: 42,
    height: 42,
    borderRadius: radius.control,
  },
  // Rather than unmounted, so that a change of tab makes no view.
  hidden: { display: 'none' },
  badge: { position: 'absolute', top: 3, left: '55%' },
});
