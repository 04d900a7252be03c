import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useConnection } from '../../hooks/useConnection';
import { Page } from '../Page';
import { EmptyView } from '../states/EmptyView';
import { ErrorView } from '../states/ErrorView';
import { LoadingView } from '../states/LoadingView';

/** What a tab about a child shows while there is none: loading, failed, or an offer to pair. */
export function NoChildPage({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, reload } = useChosenChild();
  const connection = useConnection();
  return (
    <Page variant="tab" wash title={title}>
      {status === 'loading' && <LoadingView />}
      {status === 'failed' && (
        <ErrorView
          code={connection === 'online' ? 'server_error' : 'offline'}
          onRetry={reload}
        />
      )}
      {status === 'ready' && (
        <EmptyView
          icon="watch"
          title={t('watch.none.title')}
          message={t('watch.none.message')}
          action={{
            label: t('watch.none.action'),
            onPress: () => navigation.navigate('PairWatch'),
          }}
        />
      )}
    </Page>
  );
}
