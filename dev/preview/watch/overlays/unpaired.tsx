import { timeOfDay, useClock } from '../../time';
import face from '../face.module.css';
import type { WatchOverlay, WatchProps } from '../types';

function Screen({ watch, act }: WatchProps) {
  const { openUntil } = watch.pairing;
  const now = useClock();
  return (
    <div className={face.centered}>
      <p className={face.title}>Bonjour!</p>
      <p className={face.dim}>
        {openUntil && Date.parse(openUntil) > now
          ? `Ready to pair until ${timeOfDay(openUntil)}`
          : 'Not paired yet'}
      </p>
      <button
        className={face.button}
        onClick={() => act({ feature: 'pairing', type: 'open' })}
      >
        Pair
      </button>
    </div>
  );
}

export const unpaired: WatchOverlay = {
  applies: watch => !watch.pairing.paired,
  Screen,
};
