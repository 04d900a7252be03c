import kit from '../../kit/kit.module.css';
import type { WatchProps } from '../types';

export function Battery({ watch, act }: WatchProps) {
  return (
    <label className={kit.row}>
      Battery
      <input
        type="range"
        className={kit.slider}
        value={watch.battery.percent}
        onChange={({ target }) =>
          act({
            feature: 'battery',
            type: 'set',
            percent: target.valueAsNumber,
          })
        }
      />
    </label>
  );
}
