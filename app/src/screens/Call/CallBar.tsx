import { useTranslation } from 'react-i18next';
import { CALL_ICONS } from '../../components/call/icons';
import { shortName } from '../../components/child/shortName';
import { FloatingBanner } from '../../components/FloatingBanner';
import { useShownCall, type ShownCall } from '../../contexts/CallContext';
import { colors } from '../../styles/theme';
import { useCallStatus } from './useCallStatus';

function Bar(shown: ShownCall) {
  const { t } = useTranslation();
  const { call, child } = shown;
  return (
    <FloatingBanner
      icon={CALL_ICONS[call.media]}
      ground={colors.success}
      title={child ? shortName(child.childName) : t(`calls.kind.${call.media}`)}
      detail={useCallStatus(shown)}
      purpose={t('calls.return')}
      onPress={() => call.setMinimized(false)}
    />
  );
}

/** Over every screen while a call goes on behind it. */
export function CallBar() {
  const shown = useShownCall();
  return shown?.view.minimized ? <Bar {...shown} /> : null;
}
