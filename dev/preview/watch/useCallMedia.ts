import type { Capture } from '@mitaine/app/src/device/calls';
import { MediaLink } from '@mitaine/app/src/services/calls/mediaLink';
import type { CallSession } from '@mitaine/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { captureInBrowser } from '../call/capture';
import type { WatchProps } from './types';

/** Several tabs can show one watch. The one that was tapped carries the call. */
export const PAGE_ID = String(Math.random());

/** Lends this page's microphone and camera to the watch, for as long as it is mounted. */
export function useCallMedia({ watch, act }: WatchProps, call: CallSession) {
  const [capture, setCapture] = useState<Capture>();
  const [video, setVideo] = useState<string>();
  const [isConnected, setConnected] = useState(false);
  const media = useRef<{ link: MediaLink; read: number }>(null);
  const { signals } = watch.calls;
  const isActive = call.state === 'active';

  const giveUp = useEffectEvent(() =>
    act({ feature: 'calls', type: 'hangUp', ending: 'lost' }),
  );
  const latestCall = useEffectEvent(() => call);

  useEffect(() => {
    let isWanted = true;
    const opening = captureInBrowser(call.media === 'video');
    opening.then(setCapture, () => isWanted && giveUp());
    return () => {
      isWanted = false;
      opening.then(
        opened => opened.release(),
        () => undefined,
      );
    };
  }, [call.media]);

  useEffect(() => {
    if (!capture || !isActive) return;
    const link = new MediaLink({
      side: 'watch',
      call: latestCall(),
      capture,
      send: signal => act({ feature: 'calls', type: 'signal', signal }),
      onConnected: setConnected,
      onVideo: setVideo,
      onLost: () => giveUp(),
    });
    media.current = { link, read: 0 };
    return () => link.close();
  }, [capture, isActive, act]);

  useEffect(() => {
    if (!media.current) return;
    const { link, read } = media.current;
    link.iceServers = call.iceServers;
    for (const signal of signals.slice(read)) link.receive(signal);
    media.current.read = signals.length;
  });

  return { video, isConnected };
}
