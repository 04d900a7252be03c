import face from '../face.module.css';
import type { WatchOverlay, WatchProps } from '../types';

function progress({ sent, acknowledgedBy }: WatchProps['watch']['sos']) {
  if (acknowledgedBy) return `${acknowledgedBy} got your SOS`;
  return sent ? 'Your family is being told' : 'Sending…';
}

function Screen({ watch, act }: WatchProps) {
  return (
    <div className={face.centered}>
      <p
        className={face.clock}
        style={{ color: watch.sos.acknowledgedBy ? '#4ADE80' : '#F87171' }}
      >
        SOS
      </p>
      <p role="status">{progress(watch.sos)}</p>
      <button
        className={face.button}
        onClick={() => act({ feature: 'sos', type: 'dismiss' })}
      >
        OK
      </button>
    </div>
  );
}

export const sos: WatchOverlay = {
  applies: watch => watch.sos.pressedAt !== null,
  Screen,
};
