import { Lines } from '../Lines';
import type { WatchApp, WatchProps } from '../types';

const DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

function Screen({ watch }: WatchProps) {
  const lines = watch.alarms.alarms
    .map(({ id, time, label, weekdays, enabled }) => ({
      id,
      title: `${time} ${label}`,
      detail: enabled ? weekdays.map(day => DAYS[day - 1]).join(' ') : 'Off',
    }))
    .sort((a, b) => a.title.localeCompare(b.title));
  return <Lines lines={lines} whenEmpty="No alarms" />;
}

export const alarms: WatchApp = {
  name: 'Alarms',
  icon: 'bell',
  color: '#B45309',
  Screen,
};
