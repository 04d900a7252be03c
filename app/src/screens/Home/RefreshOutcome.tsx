import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/form/FormError';
import { Notice } from '../../components/Notice';
import type { LocateState } from '../../hooks/useLocate';
import type { FailureCode } from '../../services/api/failure';

interface Props {
  state: LocateState;
  failure?: FailureCode;
  watchOffline: boolean;
}

export function RefreshOutcome({ state, failure, watchOffline }: Props) {
  const { t } = useTranslation();
  switch (state) {
    case 'idle':
      return null;
    case 'sending':
    case 'waiting':
      return watchOffline ? (
        <Notice
          tone="warning"
          icon="clock"
          message={t('home.refresh.queued')}
        />
      ) : (
        <Notice icon="radio" message={t('home.refresh.asking')} />
      );
    case 'answered':
      return <Notice tone="success" message={t('home.refresh.updated')} />;
    case 'unanswered':
      return <Notice tone="warning" message={t('home.refresh.unanswered')} />;
    case 'failed':
      return <FormError code={failure} />;
  }
}
