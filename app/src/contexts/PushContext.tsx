import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { PushAccess } from '../device/push';
import { usePushMessages } from '../hooks/usePushMessages';
import { useStore } from '../hooks/useStore';
import { PushRegistration } from '../services/pushRegistration';
import { useAccount } from './AccountContext';
import { useDevice } from './DeviceContext';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

/** What would become of an SOS sent to this phone. */
type Reach = 'denied' | 'noToken' | PushAccess['whenSilenced'];

interface PushStatus {
  reach?: Reach;
  /** Leads to where the phone's owner can change that. */
  repair: () => Promise<void>;
}

const [PushContext, usePushStatus] = requiredContext<PushStatus>('Push');
export { usePushStatus };

function reachOf(access: PushAccess, lacksToken: boolean): Reach {
  if (!access.allowed) return 'denied';
  return lacksToken ? 'noToken' : access.whenSilenced;
}

export function PushProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { push } = useDevice();
  const { http } = useServices();
  const hasFamily = useAccount().me.memberships.length > 0;
  const [registration] = useState(() => new PushRegistration(push, http));
  const access = useStore(registration.access);
  const lacksToken = useStore(registration.lacksToken);

  usePushMessages();
  useEffect(
    () =>
      registration.start({
        hasFamily,
        channelName: tone => t(`push.channels.${tone}`),
      }),
    [registration, hasFamily, t],
  );

  const reach = access && reachOf(access, lacksToken);
  const status = useMemo(
    () => ({ reach, repair: registration.repair }),
    [reach, registration],
  );
  return <PushContext value={status}>{children}</PushContext>;
}
