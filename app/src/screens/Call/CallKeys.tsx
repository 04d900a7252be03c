import { useTranslation } from 'react-i18next';
import { CALL_ICONS } from '../../components/call/icons';
import { useSwitchboard, type ShownCall } from '../../contexts/CallContext';
import { useDestination } from '../../contexts/DestinationContext';
import { useDevice } from '../../contexts/DeviceContext';
import { colors } from '../../styles/theme';
import { CallKey, CallKeyGap, CallKeyRow } from './CallKey';
import { NEXT_STEPS } from './outcomes';

function IncomingKeys({ call }: ShownCall) {
  const { t } = useTranslation();
  return (
    <CallKeyRow>
      <CallKey
        icon="phone-off"
        label={t('calls.decline')}
        ground={colors.danger}
        onPress={call.hangUp}
      />
      <CallKeyGap />
      <CallKey
        icon={CALL_ICONS[call.media]}
        label={t('calls.answer')}
        ground={colors.success}
        onPress={call.answer}
      />
    </CallKeyRow>
  );
}

function TalkKeys({ call, view }: ShownCall) {
  const { t } = useTranslation();
  return (
    <>
      <CallKeyRow>
        <CallKey
          icon={view.muted ? 'mic-off' : 'mic'}
          label={t('calls.mute')}
          isOn={view.muted}
          onPress={call.toggleMute}
        />
        <CallKey
          icon={view.speaker ? 'volume-2' : 'volume'}
          label={t('calls.speaker')}
          isOn={view.speaker}
          onPress={call.toggleSpeaker}
        />
        {!!view.ownVideo && (
          <CallKey
            icon="refresh-cw"
            label={t('calls.flip')}
            onPress={call.flipCamera}
          />
        )}
      </CallKeyRow>
      <CallKeyRow>
        <CallKey
          icon="phone-off"
          label={t('calls.hangUp')}
          ground={colors.danger}
          onPress={call.hangUp}
        />
      </CallKeyRow>
    </>
  );
}

function OutcomeKeys({ call, view, child }: ShownCall) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const switchboard = useSwitchboard();
  const { setDestination } = useDestination();
  const steps = NEXT_STEPS[view.outcome ?? 'ended'];
  const { watchId, media } = call;

  function write(familyId: string) {
    setDestination({ screen: 'Thread', params: { familyId, watchId } });
    call.dismiss();
  }

  // Close stands where Hang up stood, so that a late tap places no call.
  return (
    <>
      <CallKeyRow>
        {steps.includes('redial') && (
          <CallKey
            icon={CALL_ICONS[media]}
            label={t('calls.redial')}
            ground={colors.success}
            onPress={() => switchboard.dial(watchId, media)}
          />
        )}
        {steps.includes('settings') && (
          <CallKey
            icon="settings"
            label={t('tabs.settings')}
            onPress={links.openSettings}
          />
        )}
        {steps.includes('write') && child && (
          <CallKey
            icon="message-square"
            label={t('messages.shortcut')}
            onPress={() => write(child.familyId)}
          />
        )}
      </CallKeyRow>
      <CallKeyRow>
        <CallKey icon="x" label={t('common.close')} onPress={call.dismiss} />
      </CallKeyRow>
    </>
  );
}

export function CallKeys(shown: ShownCall) {
  if (shown.view.stage === 'incoming') return <IncomingKeys {...shown} />;
  if (shown.view.stage === 'over') return <OutcomeKeys {...shown} />;
  return <TalkKeys {...shown} />;
}
