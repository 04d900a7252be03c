import {
  characterCount,
  LIMITS,
  messageText,
  type Thread,
} from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccessRefused } from '../../components/AccessRefused';
import { AppText } from '../../components/AppText';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { Gradient } from '../../components/Gradient';
import { Icon, type IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Tappable } from '../../components/Tappable';
import { useClearance } from '../../components/useClearance';
import {
  useDraft,
  useSendMessage,
  type Outgoing,
} from '../../hooks/useMessages';
import { colors, radius, sizes, space } from '../../styles/theme';
import { DraftField } from './DraftField';
import { PhotoSender } from './PhotoSender';
import { RecordingStrip } from './RecordingStrip';
import { useRecorder } from './useRecorder';

const COUNTED_FROM = 0.9 * LIMITS.messageLength;

function DraftLength({ draft }: { draft: string }) {
  const { t } = useTranslation();
  const counts = { length: characterCount(draft), most: LIMITS.messageLength };
  if (counts.length < COUNTED_FROM) return null;
  return counts.length > counts.most ? (
    <Notice tone="danger" message={t('messages.compose.tooLong', counts)} />
  ) : (
    <AppText variant="caption" color="textSecondary" center>
      {t('messages.compose.length', counts)}
    </AppText>
  );
}

function MainAction(props: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Tappable aria-label={props.label} onPress={() => props.onPress()}>
      <Gradient name="sky" style={styles.action}>
        <Icon name={props.icon} color={colors.onColor} />
      </Gradient>
    </Tappable>
  );
}

export function Composer({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { bottom } = useClearance();
  const sendMessage = useSendMessage(thread);
  const [draft, setDraft] = useDraft(thread.id);
  const [wasSaved, setSaved] = useState(true);
  const recorder = useRecorder((file, durationS) =>
    send({ kind: 'voice', file, durationS }),
  );
  const { stage } = recorder;
  const hasClip = stage === 'recording' || stage === 'ready';
  useLeaveGuard(hasClip);

  /** Answers whether the outbox took it. */
  async function send(outgoing: Outgoing) {
    const saved = await sendMessage(outgoing).then(
      () => true,
      () => false,
    );
    setSaved(saved);
    return saved;
  }

  async function sendDraft() {
    if (messageText.check(draft)) return;
    setDraft('');
    if (!(await send({ kind: 'text', body: draft.trim() }))) setDraft(draft);
  }

  return (
    <View style={[styles.composer, { paddingBottom: bottom }]}>
      {stage === 'denied' && (
        <AccessRefused message={t('messages.voice.denied')} />
      )}
      {stage === 'failed' && (
        <Notice tone="danger" message={t('messages.voice.failed')} />
      )}
      {!wasSaved && (
        <Notice tone="danger" message={t('messages.compose.notSaved')} />
      )}
      <DraftLength draft={draft} />
      <View style={styles.row}>
        {hasClip ? (
          <RecordingStrip
            stage={stage}
            seconds={recorder.seconds}
            onCancel={recorder.cancel}
          />
        ) : (
          <>
            <PhotoSender onSend={file => send({ kind: 'photo', file })} />
            <DraftField draft={draft} onChange={setDraft} />
          </>
        )}
        {hasClip || draft.trim() ? (
          <MainAction
            icon="arrow-up"
            label={t('messages.compose.send')}
            onPress={hasClip ? recorder.send : sendDraft}
          />
        ) : (
          <MainAction
            icon="mic"
            label={t('messages.voice.record')}
            onPress={recorder.start}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  action: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
