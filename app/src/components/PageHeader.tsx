import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCovered } from '../contexts/CoveredContext';
import { useBackButton } from '../hooks/useBackButton';
import { sizes, space } from '../styles/theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

export interface PageHeaderProps {
  title?: string;
  /** At the right: an `IconButton`, the `ChildDropdown`. */
  action?: ReactNode;
  /** In place of leaving the screen, as in a form with steps. */
  onBack?: () => void;
}

/** The phone's own ways back must not skip the steps either. */
function StepsBack({ onBack }: { onBack: () => void }) {
  const navigation = useNavigation();
  useBackButton(onBack, !useIsCovered());
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
  return null;
}

export function PageHeader({
  title,
  action,
  onBack,
  large,
}: PageHeaderProps & { large?: boolean }) {
  const route = useRoute();
  const isPushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== route.key,
  );
  return (
    <View style={styles.header}>
      {onBack && <StepsBack onBack={onBack} />}
      {(isPushed || onBack) && <BackButton onPress={onBack} />}
      <View style={styles.title}>
        {!!title && (
          <AppText
            heading
            variant={large ? 'largeTitle' : 'title'}
            color="primary"
            numberOfLines={large ? 1 : 2}
            adjustsFontSizeToFit={large}
          >
            {title}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
  },
  title: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
