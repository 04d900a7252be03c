import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { usePushStatus } from '../../contexts/PushContext';

const LOOKS = {
  denied: { icon: 'bell-off', tint: 'red' },
  noToken: { icon: 'bell-off', tint: 'red' },
  off: { icon: 'volume-x', tint: 'amber' },
  never: { icon: 'volume-x', tint: 'amber' },
  rings: { icon: 'volume-2', tint: 'teal' },
} as const;

/** Says what an SOS would do on this phone, and leads to where that is changed. */
export function PushReachRow() {
  const { t } = useTranslation();
  const { reach, repair } = usePushStatus();
  if (!reach) return null;
  return (
    <ListGroup title={t('push.thisPhone')}>
      <ListRow
        {...LOOKS[reach]}
        title={t(`push.${reach}.title`)}
        detail={t(`push.${reach}.advice`)}
        onPress={() => void repair()}
      />
    </ListGroup>
  );
}
