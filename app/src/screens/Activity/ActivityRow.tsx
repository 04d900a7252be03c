import type {
  Access,
  Activity,
  ActivityAction,
  ActivityDetails,
} from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { AccessChips } from '../../components/access/AccessChips';
import { ListRow, type RowProps } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { sentenceOf } from './sentence';

type Look = Pick<RowProps, 'icon' | 'tint'>;

const CHANGE: Look = { icon: 'edit-2', tint: 'slate' };
const FOLLOW: Look = { icon: 'navigation', tint: 'sky' };
const PRACTICE: Look = { icon: 'bell', tint: 'teal' };
const GRANT: Look = { icon: 'user-check', tint: 'teal' };
const PARTING: Look = { icon: 'user-x', tint: 'amber' };

const LOOKS: Partial<Record<ActivityAction, Look>> = {
  location_viewed: { icon: 'eye', tint: 'navy' },
  fix_requested: { icon: 'refresh-cw', tint: 'sky' },
  follow_started: FOLLOW,
  follow_stopped: FOLLOW,
  watch_rung: { icon: 'volume-2', tint: 'purple' },
  sos_acknowledged: { icon: 'check', tint: 'red' },
  practice_started: PRACTICE,
  practice_confirmed: PRACTICE,
  invite_sent: GRANT,
  member_joined: GRANT,
  member_changed: GRANT,
  member_promoted: GRANT,
  member_demoted: GRANT,
  invite_changed: GRANT,
  invite_cancelled: PARTING,
  member_removed: PARTING,
  member_left: PARTING,
  access_ended: PARTING,
};

const isAccess = (details: ActivityDetails): details is Access =>
  details.role !== undefined;

export function ActivityRow({ entry }: { entry: Activity }) {
  const { t } = useTranslation();
  const { action, details, childName, createdAt } = entry;
  const time = useFormat().time(createdAt);
  const look = LOOKS[action] ?? CHANGE;
  return (
    <ListRow
      {...look}
      title={sentenceOf(t, entry)}
      detail={childName ? `${time} · ${childName}` : time}
    >
      {look === GRANT && isAccess(details) && <AccessChips access={details} />}
    </ListRow>
  );
}
