import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { Page } from '../Page';
import { EmptyView } from '../states/EmptyView';
import { UnreadyView } from '../states/UnreadyView';

/** What a tab about a child shows while there is none: loading, failed, or an offer to pair. */
export function NoChildPage({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, reload } = useChosenChild();
  return (
    <Page variant="tab" wash title={title}>
      <UnreadyView status={status} onRetry={reload} />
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
