import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { Page } from '../Page';
import { EmptyView } from '../states/EmptyView';
import { PendingView } from '../states/PendingView';

/** What a tab about a child shows while there is none: loading, failed, or an offer to pair. */
export function NoChildPage({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoaded, error, refetch } = useChosenChild();
  return (
    <Page variant="tab" wash title={title}>
      {isLoaded ? (
        <EmptyView
          icon="watch"
          title={t('watch.none.title')}
          message={t('watch.none.message')}
          action={{
            label: t('watch.none.action'),
            onPress: () => navigation.navigate('PairWatch'),
          }}
        />
      ) : (
        <PendingView error={error} refetch={refetch} />
      )}
    </Page>
  );
}
