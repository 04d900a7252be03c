import { Switch } from '../../kit/Switch';
import type { WatchProps } from '../types';

export function Coverage({ watch, act }: WatchProps) {
  return (
    <Switch
      label="LTE coverage"
      on={watch.radio.coverage}
      onChange={coverage =>
        act({ feature: 'radio', type: 'setCoverage', coverage })
      }
    />
  );
}
