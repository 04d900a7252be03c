import { MINUTE } from '@mitaine/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { useDestination } from '../contexts/DestinationContext';
import { useOpenSos } from '../hooks/useAlerts';
import { useNow } from '../hooks/useNow';
import { useStore } from '../hooks/useStore';
import type { KnownAlert } from '../services/api/alerts';
import { Store } from '../services/store';
import { colors, radius, shadows, sizes, space } from '../styles/theme';
import { useFormat } from '../utils/useFormat';

const sosInFront = new Store<string | null>(null);

/** An SOS's own screen needs no banner that leads to it. */
export function useNoBannerFor(alertId: string) {
  useFocusEffect(
    useCallback(() => {
      sosInFront.set(alertId);
      return () => sosInFront.set(null);
    }, [alertId]),
  );
}

function SosBanner({ sos }: { sos: KnownAlert }) {
  const { t } = useTranslation();
  const when = useFormat().moment(sos.occurredAt, useNow(MINUTE));
  const { setDestination } = useDestination();
  const params = { familyId: sos.familyId, alertId: sos.id };
  const line = {
    color: 'onColor',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.4,
  } as const;
  return (
    <View role="alert" aria-live="assertive">
      <Tappable
        onPress={() => setDestination({ screen: 'SosDetail', params })}
        style={styles.banner}
      >
        <Icon name="alert-triangle" color={colors.onColor} />
        <View style={styles.texts}>
          <AppText {...line} variant="strong">
            {t('alerts.types.sos', { name: sos.childName })}
          </AppText>
          <AppText {...line} variant="detail">
            {when} · {t('sos.open')}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.onColor} />
      </Tappable>
    </View>
  );
}

/** Over every screen, until someone acknowledges. It cannot be dismissed. */
export function SosBanners() {
  const inFront = useStore(sosInFront);
  return useOpenSos()
    .filter(({ id }) => id !== inFront)
    .map(sos => <SosBanner key={sos.id} sos={sos} />);
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.sm,
    marginHorizontal: sizes.floatingMargin,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
});
