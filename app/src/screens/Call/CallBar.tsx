import { useTranslation } from 'react-i18next';
import { CALL_ICONS } from '../../components/call/icons';
import { shortName } from '../../components/child/shortName';
import { FloatingBanner } from '../../components/FloatingBanner';
import { useIsCramped } from '../../components/useIsCramped';
import { useShownCall, type ShownCall } from '../../contexts/CallContext';
import { colors } from '../../styles/theme';
import { useCallStatus } from './useCallStatus';

function Bar(shown: ShownCall) {
  const { t } = useTranslation();
  const { call, child } = shown;
  const name = child
    ? shortName(child.childName)
    : t(`calls.kind.${call.media}`);
  const back = t('calls.return');
  // In large text the title shows alone, and a name would not say that a call is on.
  const [title, purpose] = useIsCramped() ? [back, name] : [name, back];
  return (
    <FloatingBanner
      icon={CALL_ICONS[call.media]}
      ground={colors.success}
      title={title}
      detail={useCallStatus(shown)}
      purpose={purpose}
      onPress={() => call.setMinimized(false)}
    />
  );
}

/** Over every screen while a call goes on behind it. */
export function CallBar() {
  const shown = useShownCall();
  return shown?.view.minimized ? <Bar {...shown} /> : null;
}
