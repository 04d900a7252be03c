import Feather from '@expo/vector-icons/Feather';
import { readClock } from '@mitaine/contract';
import { useClock } from '../time';
import { APPS } from './apps';
import face from './face.module.css';
import type { WatchApp, WatchProps } from './types';

interface Props extends Pick<WatchProps, 'watch'> {
  onOpen: (app: WatchApp) => void;
}

export function Launcher({ watch, onOpen }: Props) {
  const { time } = readClock(watch.clock, useClock());
  const { until } = watch.classMode;
  return (
    <div className={face.centered}>
      <time className={face.clock}>{time}</time>
      {until && (
        <p className={face.dim}>
          In class until {until}
          <br />
          SOS still works
        </p>
      )}
      <div className={face.apps}>
        {APPS.filter(app => !until || app.opensInClass).map(app => (
          <button
            key={app.name}
            aria-label={app.name}
            title={app.name}
            style={{ background: app.color }}
            onClick={() => onOpen(app)}
          >
            <Feather name={app.icon} size={18} color="white" aria-hidden />
            {!!app.count?.(watch) && (
              <mark className={face.count}>{app.count(watch)}</mark>
            )}
          </button>
        ))}
      </div>
    </div>
  );
}
