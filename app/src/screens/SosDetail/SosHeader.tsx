import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { shortName } from '../../components/child/shortName';
import { Icon } from '../../components/Icon';
import { useClearance } from '../../components/useClearance';
import { useIsCramped } from '../../components/useIsCramped';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useFormat } from '../../hooks/useFormat';
import type { KnownAlert } from '../../services/api/alerts';
import { colors, radius, space, textGrowth } from '../../styles/theme';

const BAR_TEXT = {
  color: 'onColor',
  maxFontSizeMultiplier: textGrowth.bar,
} as const;

export function SosHeader({ sos, now }: { sos: KnownAlert; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const clearance = useClearance();
  const isFocused = useIsFocused();
  const nameNeedsRoom = useIsNarrow();
  const isCramped = useIsCramped();
  const when = format.moment(sos.occurredAt, now);
  return (
    <View style={[styles.header, { paddingTop: clearance.top }]}>
      {isFocused && <StatusBar style="light" />}
      <BackButton variant="onColor" />
      <View style={styles.texts}>
        <AppText
          {...BAR_TEXT}
          heading
          variant="title"
          numberOfLines={isCramped ? 2 : 1}
        >
          {t('alerts.types.sos', { name: shortName(sos.childName) })}
        </AppText>
        <AppText {...BAR_TEXT} variant="detail">
          {`${when} · ${format.ago(sos.occurredAt, now)}`}
        </AppText>
      </View>
      {!nameNeedsRoom && (
        <Icon name="alert-triangle" size={28} color={colors.onColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.xl,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    backgroundColor: colors.danger,
  },
  texts: { flex: 1 },
});
