import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/states/EmptyView';
import { PendingView } from '../../components/states/PendingView';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useSos } from '../../hooks/useSos';
import { useNoBannerFor } from '../../navigation/notices/SosBanners';
import type { FamilyScreenProps } from '../../navigation/types';
import type { KnownAlert } from '../../services/api/alerts';
import { failureCode } from '../../services/api/failure';
import { SosOnMap } from './SosOnMap';

export function SosDetailScreen({ route }: FamilyScreenProps<'SosDetail'>) {
  const { t } = useTranslation();
  const query = useSos(route.params);
  const { watches } = useChosenChild();
  useNoBannerFor(route.params.alertId);

  // An SOS does not wait for the list of watches, which only adds the photo.
  const childOf = ({ watchId, familyId, childName }: KnownAlert) =>
    watches.find(({ id }) => id === watchId) ?? {
      id: watchId,
      familyId,
      childName,
      photoUrl: null,
    };

  if (failureCode(query.error) === 'not_found') {
    return (
      <Page title={t('sos.title')}>
        <EmptyView
          icon="clock"
          title={t('sos.gone')}
          message={t('sos.goneHelp')}
        />
      </Page>
    );
  }
  const sos = query.data;
  if (sos) return <SosOnMap key={sos.id} sos={sos} child={childOf(sos)} />;
  return (
    <Page title={t('sos.title')}>
      <PendingView {...query} />
    </Page>
  );
}
