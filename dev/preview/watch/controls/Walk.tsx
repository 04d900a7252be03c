import type { PanelWatch } from '../../../demo/panel-protocol';
import { PLACE_NAMES, PLACES } from '../../../plateau/places';
import { Chip } from '../../kit/Chip';
import kit from '../../kit/kit.module.css';
import type { WatchProps } from '../types';

function whereabouts({ movement, tracking }: PanelWatch) {
  if (tracking.replaying) return 'Replaying a recorded day';
  if (movement.walkingTo) return 'On the way';
  return movement.at ? `At ${PLACES[movement.at].name}` : 'Standing still';
}

export function Walk({ watch, act }: WatchProps) {
  if (!watch.pairing.paired) return null;
  const { at, walkingTo } = watch.movement;
  return (
    <div role="group" aria-label="Walk to" className={kit.stack}>
      <p className={kit.row}>
        Walk to <span className={kit.muted}>{whereabouts(watch)}</span>
      </p>
      <div className={kit.wrap}>
        {PLACE_NAMES.map(place => (
          <Chip
            key={place}
            aria-pressed={place === walkingTo}
            disabled={place === at}
            onClick={() => act({ feature: 'movement', type: 'walkTo', place })}
          >
            {PLACES[place].name}
          </Chip>
        ))}
        {walkingTo && (
          <Chip onClick={() => act({ feature: 'movement', type: 'stop' })}>
            Pause
          </Chip>
        )}
      </div>
    </div>
  );
}
