import { useEffect, useRef, useState } from 'react';
import type { KeptMessage } from '../../../../watch/slices/messages';
import styles from './messages.module.css';

interface Props {
  message: KeptMessage;
  authorization: string;
}

function useMedia({ message: { mediaPath }, authorization }: Props) {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    if (!mediaPath) return;
    const loading = fetch(mediaPath, { headers: { authorization } })
      .then(response => response.blob())
      .then(URL.createObjectURL, () => undefined);
    void loading.then(setUrl);
    return () => void loading.then(url => url && URL.revokeObjectURL(url));
  }, [mediaPath, authorization]);
  return url;
}

function Clip({ url, seconds }: { url: string; seconds: number | null }) {
  const player = useRef<HTMLAudioElement>(null);
  const [playing, setPlaying] = useState(false);
  return (
    <>
      <audio
        ref={player}
        src={url}
        onPlaying={() => setPlaying(true)}
        onPause={() => setPlaying(false)}
      />
      <button
        onClick={() => void player.current?.[playing ? 'pause' : 'play']()}
      >
        {playing ? 'Pause' : 'Play'} {seconds} s
      </button>
    </>
  );
}

function Content(props: Props) {
  const { kind, body, durationS } = props.message;
  const url = useMedia(props);
  if (!url) return body ?? `A ${kind} message`;
  if (kind === 'voice') return <Clip url={url} seconds={durationS} />;
  return <img src={url} alt="Photo" />;
}

export function Said(props: Props) {
  const { state } = props.message;
  return (
    <div className={styles.said} data-state={state}>
      <Content {...props} />
      {(state === 'sending' || state === 'refused') && <small>{state}</small>}
    </div>
  );
}
