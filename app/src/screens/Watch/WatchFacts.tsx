import { useTranslation } from 'react-i18next';
import { TimeZoneRow } from '../../components/child/TimeZoneRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useChildEdits } from '../../hooks/useChildEdits';
import type { Child } from '../../hooks/useWatches';

/** Easier to read out to support, and able to wrap in large text. */
const inFives = (digits: string) => digits.replace(/\d{5}(?=\d)/g, '$& ');

export function WatchFacts({
  child,
  editable,
}: {
  child: Child;
  editable: boolean;
}) {
  const { t } = useTranslation();
  const { update } = useChildEdits(child);
  return (
    <ListGroup title={t('watch.about')}>
      <TimeZoneRow
        key={child.id}
        value={child.timeZone}
        onChange={editable ? timeZone => void update({ timeZone }) : undefined}
      />
      <ListRow
        icon="hash"
        tint="slate"
        title={t('watch.imei')}
        detail={inFives(child.imei)}
      />
    </ListGroup>
  );
}
