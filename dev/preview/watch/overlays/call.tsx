import { CALL_ICONS } from '@mitaine/app/src/components/call/icons';
import type { CallSession } from '@mitaine/contract';
import { useEffect } from 'react';
import { playTone, RING_HZ } from '../../call/tone';
import { VideoView } from '../../call/VideoView';
import styles from '../call.module.css';
import face from '../face.module.css';
import { RoundKey } from '../RoundKey';
import type { WatchOverlay, WatchProps } from '../types';
import { PAGE_ID, useCallMedia } from '../useCallMedia';

type Props = WatchProps & { call: CallSession };

function Caller({ watch, call, status }: Props & { status: string }) {
  const contact = watch.phonebook.contacts.find(
    ({ userId }) => userId === call.userId,
  );
  return (
    <div className={face.centered}>
      <p className={`${face.title} ${styles.caption}`}>{contact?.name}</p>
      <p role="status" className={face.dim}>
        {status}
      </p>
    </div>
  );
}

function Ringing(props: Props) {
  useEffect(() => playTone(RING_HZ), []);
  return <Caller {...props} status={`Incoming ${props.call.media} call`} />;
}

function Talking(props: Props) {
  const { video, isConnected } = useCallMedia(props, props.call);
  if (video && isConnected) {
    return (
      <div
        role="img"
        aria-label="The phone’s picture"
        className={styles.picture}
      >
        <VideoView video={video} inset />
      </div>
    );
  }
  const waiting = props.call.state === 'ringing' ? 'Calling…' : 'Connecting…';
  return <Caller {...props} status={isConnected ? 'On a call' : waiting} />;
}

function Screen({ watch, act }: WatchProps) {
  const { call, pageId } = watch.calls;
  const hangUp = () => act({ feature: 'calls', type: 'hangUp' });
  if (!call) {
    return (
      <div className={face.centered}>
        <p role="status" className={face.title}>
          No answer
        </p>
        <button className={face.button} onClick={hangUp}>
          OK
        </button>
      </div>
    );
  }
  const props = { watch, act, call };
  return (
    <>
      {!pageId && <Ringing {...props} />}
      {pageId === PAGE_ID && <Talking key={call.id} {...props} />}
      {pageId && pageId !== PAGE_ID && (
        <Caller {...props} status="On a call in another tab" />
      )}
      <div className={styles.keys}>
        <RoundKey
          icon="phone-off"
          label={pageId ? 'Hang up' : 'Decline'}
          onClick={hangUp}
        />
        {!pageId && (
          <RoundKey
            icon={CALL_ICONS[call.media]}
            label="Answer"
            onClick={() =>
              act({ feature: 'calls', type: 'answer', pageId: PAGE_ID })
            }
          />
        )}
      </div>
    </>
  );
}

export const call: WatchOverlay = {
  applies: ({ calls }) => calls.call !== null || calls.unanswered,
  Screen,
};
