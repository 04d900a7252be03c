import type { PanelWatch, Skip } from '../../demo/panel-protocol';
import { Chip } from '../kit/Chip';
import kit from '../kit/kit.module.css';

interface Props {
  watch: PanelWatch;
  send: (skip: Skip) => void;
}

export function SkipAhead({ watch: { imei, radio }, send }: Props) {
  return (
    <div className={kit.wrap}>
      <Chip
        title="No alert on a day off, nor for a zone where the watch was in the last hour."
        onClick={() => send({ skipTo: 'arrivals', imei })}
      >
        Make arrivals due now
      </Chip>
      {!radio.coverage && (
        <Chip
          title="In a zone during class, the alert waits for the end of class."
          onClick={() => send({ skipTo: 'silence', imei })}
        >
          Skip 30 silent minutes
        </Chip>
      )}
    </div>
  );
}
