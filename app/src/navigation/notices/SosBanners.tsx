import { MINUTE } from '@mitaine/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shortName } from '../../components/child/shortName';
import { FloatingBanner } from '../../components/FloatingBanner';
import { useDestination } from '../../contexts/DestinationContext';
import { useOpenSos } from '../../hooks/useAlerts';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useAwaitingPractices } from '../../hooks/useReadiness';
import { useStore } from '../../hooks/useStore';
import type { KnownAlert } from '../../services/api/alerts';
import { Store } from '../../services/store';
import { colors, tints } from '../../styles/theme';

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
  return (
    <View role="alert" aria-live="assertive">
      <FloatingBanner
        icon="alert-triangle"
        ground={colors.danger}
        title={t('alerts.types.sos', { name: shortName(sos.childName) })}
        detail={`${when} · ${t('sos.open')}`}
        onPress={() => setDestination({ screen: 'SosDetail', params })}
      />
    </View>
  );
}

function PracticeBanner({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const { setDestination } = useDestination();
  return (
    <FloatingBanner
      icon="bell"
      ground={tints.teal}
      title={t('practice.banner')}
      detail={t('practice.bannerDetail')}
      onPress={() =>
        setDestination({ screen: 'Practice', params: { familyId } })
      }
    />
  );
}

/** Over every screen, until someone acknowledges. It cannot be dismissed. */
export function SosBanners() {
  const inFront = useStore(sosInFront);
  const open = useOpenSos();
  const practices = useAwaitingPractices(useNow(MINUTE));
  // A practice shows only when no real SOS is open, in any of the user's families.
  if (open.length === 0) {
    return practices
      .filter(({ id }) => id !== inFront)
      .map(({ id, familyId }) => (
        <PracticeBanner key={id} familyId={familyId} />
      ));
  }
  return open
    .filter(({ id }) => id !== inFront)
    .map(sos => <SosBanner key={sos.id} sos={sos} />);
}
