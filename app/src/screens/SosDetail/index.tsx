import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/states/EmptyView';
import { ErrorView } from '../../components/states/ErrorView';
import { LoadingView } from '../../components/states/LoadingView';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useSos } from '../../hooks/useSos';
import { useNoBannerFor } from '../../navigation/SosBanners';
import type { FamilyScreenProps } from '../../navigation/types';
import { failureCode } from '../../services/api/failure';
import { SosOnMap } from './SosOnMap';

export function SosDetailScreen({ route }: FamilyScreenProps<'SosDetail'>) {
  const { t } = useTranslation();
  const { data: sos, error, refetch } = useSos(route.params);
  const { watches, status, reload } = useChosenChild();
  const child = watches.find(({ id }) => id === sos?.watchId);
  const failure = error ? failureCode(error) : status === 'failed' && 'offline';
  useNoBannerFor(route.params.alertId);

  function retry() {
    reload();
    void refetch();
  }

  if (failure === 'not_found') {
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
  if (sos && child) return <SosOnMap key={sos.id} sos={sos} child={child} />;
  return (
    <Page title={t('sos.title')}>
      {failure ? <ErrorView code={failure} onRetry={retry} /> : <LoadingView />}
    </Page>
  );
}
