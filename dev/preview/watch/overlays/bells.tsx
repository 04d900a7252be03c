import Feather from '@expo/vector-icons/Feather';
import face from '../face.module.css';
import type { WatchOverlay } from '../types';

interface Props {
  title: string;
  detail: string;
  onStop: () => void;
}

function Bell({ title, detail, onStop }: Props) {
  return (
    <div role="alert" className={face.centered}>
      <Feather name="bell" size={22} color="#FCD34D" aria-hidden />
      <p className={face.title}>{title}</p>
      <p className={face.dim}>{detail}</p>
      <button className={face.button} onClick={onStop}>
        Stop
      </button>
    </div>
  );
}

export const alarmBell: WatchOverlay = {
  applies: watch => watch.alarms.ringing.length > 0,
  Screen: ({ watch, act }) => (
    <Bell
      title={watch.alarms.ringing.map(({ label }) => label).join(', ')}
      detail={watch.classMode.until ? 'Silent, in class' : 'Alarm ringing'}
      onStop={() => act({ feature: 'alarms', type: 'stop' })}
    />
  ),
};

export const finderBell: WatchOverlay = {
  applies: watch => watch.finder.ringing,
  Screen: ({ act }) => (
    <Bell
      title="Here I am!"
      detail="Ringing to be found"
      onStop={() => act({ feature: 'finder', type: 'stop' })}
    />
  ),
};
