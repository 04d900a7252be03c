import { timeOfDay } from '../../time';
import face from '../face.module.css';
import type { WatchApp, WatchProps } from '../types';

function Screen({ watch, act }: WatchProps) {
  const { lastFix, followedUntil } = watch.tracking;
  return (
    <div className={face.centered}>
      <p className={face.dim}>
        {lastFix
          ? `Last fix at ${timeOfDay(lastFix.recordedAt)}, ±\u00A0${Math.round(lastFix.accuracyM)}\u00A0m`
          : 'No fix yet'}
      </p>
      {followedUntil && (
        <p className={face.dim}>Followed until {timeOfDay(followedUntil)}</p>
      )}
      <button
        className={face.button}
        onClick={() => act({ feature: 'tracking', type: 'report' })}
      >
        Send a fix
      </button>
    </div>
  );
}

export const position: WatchApp = {
  name: 'Position',
  icon: 'map-pin',
  color: '#0284C7',
  Screen,
};
