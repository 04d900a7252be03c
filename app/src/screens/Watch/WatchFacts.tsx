import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Child } from '../../hooks/useWatches';
import { TimeZoneRow } from './TimeZoneRow';

export function WatchFacts({
  child,
  editable,
}: {
  child: Child;
  editable: boolean;
}) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('watch.about')}>
      <TimeZoneRow child={child} editable={editable} />
      <ListRow
        icon="hash"
        tint="slate"
        title={t('watch.imei')}
        detail={child.imei}
      />
    </ListGroup>
  );
}
