import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Child } from '../../hooks/useWatches';

export function WatchFacts({ child }: { child: Child }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('watch.about')}>
      <ListRow
        icon="globe"
        tint="sky"
        title={t('watch.timeZone')}
        detail={child.timeZone.replaceAll('_', ' ')}
      />
      <ListRow
        icon="hash"
        tint="slate"
        title={t('watch.imei')}
        detail={child.imei}
      />
    </ListGroup>
  );
}
