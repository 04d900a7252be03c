import Feather from '@expo/vector-icons/Feather';
import { useState } from 'react';
import face from './face.module.css';
import { Launcher } from './Launcher';
import { OVERLAYS } from './overlays';
import type { WatchApp, WatchProps } from './types';

function StatusLine({ watch: { radio, battery } }: WatchProps) {
  return (
    <div className={face.status}>
      <span>{radio.coverage ? 'LTE' : 'No signal'}</span>
      {Math.round(battery.percent)}%
      <Feather
        name={battery.charging ? 'battery-charging' : 'battery'}
        size={13}
        color="#CBD5E1"
        aria-hidden
      />
    </div>
  );
}

function CurrentScreen(props: WatchProps) {
  const [app, setApp] = useState<WatchApp>();
  const overlay = OVERLAYS.find(each => each.applies(props.watch));

  if (overlay) return <overlay.Screen {...props} />;
  if (!app || (props.watch.classMode.until && !app.opensInClass)) {
    return <Launcher watch={props.watch} onOpen={setApp} />;
  }
  return (
    <>
      <button
        aria-label={`Close ${app.name}`}
        className={face.back}
        onClick={() => setApp(undefined)}
      >
        ‹ {app.name}
      </button>
      <app.Screen {...props} />
    </>
  );
}

export function WatchFace(props: WatchProps) {
  return (
    <div role="group" aria-label="Watch face" className={face.body}>
      <StatusLine {...props} />
      <div className={face.screen}>
        <CurrentScreen {...props} />
      </div>
    </div>
  );
}
