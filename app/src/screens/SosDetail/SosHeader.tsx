import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useClearance } from '../../components/useClearance';
import { useFormat } from '../../hooks/useFormat';
import type { KnownAlert } from '../../services/api/alerts';
import { colors, radius, space } from '../../styles/theme';

/** Any narrower, and the child's name needs the room. */
const SIGN_FROM_WIDTH = 360;

export function SosHeader({ sos, now }: { sos: KnownAlert; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const clearance = useClearance();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.header, { paddingTop: clearance.top }]}>
      {isFocused && <StatusBar style="light" />}
      <IconButton
        variant="onColor"
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.texts}>
        <AppText
          heading
          variant="title"
          color="onColor"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {t('alerts.types.sos', { name: sos.childName })}
        </AppText>
        <AppText variant="detail" color="onColor" maxFontSizeMultiplier={1.4}>
          {format.moment(sos.occurredAt, now)} ·{' '}
          {format.ago(sos.occurredAt, now)}
        </AppText>
      </View>
      {width >= SIGN_FROM_WIDTH && (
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
