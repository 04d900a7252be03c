import Feather from '@expo/vector-icons/Feather';
import { useTimeOfDay } from '../time';
import { APPS } from './apps';
import face from './face.module.css';
import type { WatchApp } from './types';

export function Launcher({ onOpen }: { onOpen: (app: WatchApp) => void }) {
  const time = useTimeOfDay();
  return (
    <div className={face.centered}>
      <time className={face.clock}>{time}</time>
      <div className={face.apps}>
        {APPS.map(app => (
          <button
            key={app.name}
            aria-label={app.name}
            title={app.name}
            style={{ background: app.color }}
            onClick={() => onOpen(app)}
          >
            <Feather name={app.icon} size={18} color="white" aria-hidden />
          </button>
        ))}
      </div>
    </div>
  );
}
