import { useTranslation } from 'react-i18next';
import { ChildPortrait } from '../../components/child/ChildPortrait';
import { useWatchNow } from '../../components/child/useWatchNow';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Child } from '../../hooks/useWatches';
import { colors } from '../../styles/theme';
import { useFormat } from '../../utils/useFormat';

const LINK_ICONS = {
  online: { name: 'check-circle', color: colors.success },
  offline: { name: 'wifi-off', color: colors.stale },
  unknown: { name: 'help-circle', color: colors.stale },
} as const;

export function WatchCard({ child }: { child: Child }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { link, battery, lastSeenAt, now } = useWatchNow(child);
  const status = [
    t(`watch.link.${link}`),
    battery !== null && format.percent(battery),
    link === 'offline' &&
      lastSeenAt &&
      t('watch.lastSignal', { when: format.moment(lastSeenAt, now) }),
  ];
  return (
    <ListGroup>
      <ListRow
        leading={<ChildPortrait child={child} size={50} />}
        title={t('watch.name', { name: child.childName })}
        detail={status.filter(Boolean).join(' · ')}
        trailing={<Icon {...LINK_ICONS[link]} />}
      />
    </ListGroup>
  );
}
