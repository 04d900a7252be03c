import { MINUTE } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { ChildPortrait } from '../../components/child/ChildPortrait';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SyncNotice } from '../../components/watchList/SyncNotice';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { Child } from '../../hooks/useWatches';
import { useWatchLink } from '../../hooks/useWatchNow';
import { useHasUnsentEdits, useSyncState } from '../../hooks/useWatchSync';
import { colors } from '../../styles/theme';

const MARKS = {
  pending: { name: 'clock', color: colors.stale },
  failed: { name: 'alert-circle', color: colors.danger },
  online: { name: 'check-circle', color: colors.success },
  offline: { name: 'wifi-off', color: colors.stale },
  unknown: { name: 'help-circle', color: colors.stale },
} as const;

export function WatchCard({
  child,
  editable,
}: {
  child: Child;
  editable: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { link, battery, lastSeenAt } = useWatchLink(child);
  const now = useNow(MINUTE);
  const onServer = useSyncState(child);
  const known = link === 'unknown' ? undefined : onServer;
  const sync = useHasUnsentEdits(child) ? 'pending' : known;
  const mark = sync === 'pending' || sync === 'failed' ? sync : link;
  const status = [
    t(`watch.link.${link}`),
    battery !== null && format.percent(battery),
    link === 'offline' &&
      lastSeenAt &&
      t('watch.lastSignal', { when: format.moment(lastSeenAt, now) }),
    sync && t(`watchList.summary.${sync}`),
  ];
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<ChildPortrait child={child} size={50} />}
          title={t('watch.name', { name: child.childName })}
          detail={status.filter(Boolean).join(' · ')}
          trailing={<Icon {...MARKS[mark]} />}
        />
      </ListGroup>
      {sync === 'failed' && (
        <SyncNotice child={child} editable={editable} state={sync} />
      )}
    </>
  );
}
