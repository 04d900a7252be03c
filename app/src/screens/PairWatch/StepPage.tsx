import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { useAccount } from '../../contexts/AccountContext';
import { colors, radius } from '../../styles/theme';

const STEPS = [1, 2, 3] as const;

interface Props {
  step: (typeof STEPS)[number];
  onBack?: () => void;
  footer: ReactNode;
  bulkyFooter?: boolean;
  children: ReactNode;
}

export function StepPage({ step, children, ...page }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Without a family there is no tab bar to reach Settings from.
  const hasTabs = useAccount().me.memberships.length > 0;
  return (
    <Page
      title={t('pairing.title')}
      action={
        !hasTabs && (
          <IconButton
            icon="settings"
            label={t('tabs.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )
      }
      {...page}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('pairing.step', { step, steps: STEPS.length })}
        aria-valuemin={0}
        aria-valuemax={STEPS.length}
        aria-valuenow={step}
        style={styles.progress}
      >
        {STEPS.map(each => (
          <View
            key={each}
            style={[styles.segment, each <= step && styles.reached]}
          />
        ))}
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  reached: { backgroundColor: colors.primary },
});
