import {
  may,
  NOTIFICATION_CATEGORIES,
  type NotificationChoices,
} from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, ToggleRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { WaitingMark } from '../../components/WaitingMark';
import { useAccount } from '../../contexts/AccountContext';
import { useChangeMe, useIsHeldUp } from '../../hooks/useMe';

const LOOKS = {
  zoneEnter: { icon: 'log-in', tint: 'green' },
  zoneExit: { icon: 'log-out', tint: 'amber' },
  notArrived: { icon: 'flag', tint: 'amber' },
  watchSilent: { icon: 'wifi-off', tint: 'slate' },
  lowBattery: { icon: 'battery', tint: 'amber' },
  messages: { icon: 'message-square', tint: 'blue' },
} as const;

export function NotificationChoicesScreen() {
  const { t } = useTranslation();
  const { notifications, memberships } = useAccount().me;
  const changeMe = useChangeMe();
  const isHeldUp = useIsHeldUp('notifications');
  const title = t('account.notifications.title');
  // All of them, since a waiting edit is shown in place of the whole field.
  const choose = (choice: Partial<NotificationChoices>) =>
    void changeMe({ notifications: { ...notifications, ...choice } }, title);
  const missesSos = memberships.some(one => !may(one, 'receiveSos'));
  const missesPlaces = memberships.some(one => !may(one, 'seeLocation'));

  return (
    <Page title={title}>
      <ListGroup title={t('account.notifications.always')}>
        <ListRow
          icon="alert-triangle"
          tint="red"
          title={t('account.notifications.sos')}
          detail={t(
            missesSos
              ? 'account.notifications.sosNotContact'
              : 'account.notifications.sosDetail',
          )}
        />
      </ListGroup>
      <ListGroup title={t('account.notifications.chosen')}>
        {NOTIFICATION_CATEGORIES.map(category => (
          <ToggleRow
            key={category}
            {...LOOKS[category]}
            title={t(`account.notifications.${category}`)}
            checked={notifications[category]}
            onChange={isOn => choose({ [category]: isOn })}
          />
        ))}
      </ListGroup>
      {isHeldUp && <WaitingMark />}
      {missesPlaces && (
        <Notice message={t('account.notifications.needsLocation')} />
      )}
      <AppText variant="detail" color="textSoft">
        {t('account.notifications.footnote')}
      </AppText>
    </Page>
  );
}
