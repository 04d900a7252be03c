import { may } from '@mitaine/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { STORAGE_KEYS } from '../../config/storage';
import { useAccount } from '../../contexts/AccountContext';
import { usePushStatus } from '../../contexts/PushContext';
import { useConfirm } from '../../hooks/useConfirm';
import { usePreference } from '../../hooks/usePreference';

/** Stays for as long as an SOS would not arrive. */
export const PushNotice = memo(function PushNotice() {
  const { t } = useTranslation();
  const { reach, repair } = usePushStatus();

  if (reach === 'off' || reach === 'never')
    return <SilenceNotice reach={reach} />;
  if (reach !== 'denied' && reach !== 'noToken') return null;
  const allow = { label: t('push.allow'), onPress: () => void repair() };
  return (
    <Notice
      tone="danger"
      icon="bell-off"
      message={t(`push.${reach}.title`)}
      action={reach === 'denied' ? allow : undefined}
    />
  );
});

/** Stays until it is read, as some phones cannot be made to ring. Settings keeps saying it. */
function SilenceNotice({ reach }: { reach: 'off' | 'never' }) {
  const { t } = useTranslation();
  const ask = useConfirm();
  const { me } = useAccount();
  const { repair } = usePushStatus();
  const [read, markRead] = usePreference(STORAGE_KEYS.silenceRead(me.id));

  async function explain() {
    const wantsSettings = await ask({
      title: t(`push.${reach}.title`),
      message: t(`push.${reach}.advice`),
      confirmLabel: t('push.openSettings'),
      cancelLabel: t('push.understood'),
    });
    if (!wantsSettings || reach === 'never') markRead('yes');
    if (wantsSettings) await repair();
  }

  const receivesSos = me.memberships.some(one => may(one, 'receiveSos'));
  if (read !== null || !receivesSos) return null;
  return (
    <Notice
      tone="warning"
      icon="volume-x"
      message={t(`push.${reach}.title`)}
      action={{ label: t('push.details'), onPress: () => void explain() }}
    />
  );
}
