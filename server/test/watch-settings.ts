import { localTime } from '../src/watches/local-time';
import { ok } from './http-client';

export const aContact = (fields = {}) => ({
  name: 'Mamie',
  phone: '(514) 555-0142',
  relation: 'grandparent',
  ...fields,
});

export const anAlarm = (fields = {}) => ({
  label: 'Devoirs',
  time: '17:30',
  weekdays: [1, 2, 3, 4],
  category: 'homework',
  ...fields,
});

export const aSchedule = (fields = {}) => ({
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  start: '08:00',
  end: '15:30',
  ...fields,
});

export const addTo = ({ admin, watch }, list, draft) =>
  ok(admin.post(`${watch.path}/${list}`, draft));

export const listOf = ({ admin, watch }, list) =>
  ok(admin.get(`${watch.path}/${list}`));

export const acknowledge = (link, command) =>
  link.send('command.ack', { commandId: command.id });

/** Moves the server to the next time that the watch's clock shows `time`. */
export function advanceTo(server, { timeZone }, time) {
  const now = server.clock.now();
  const [hour, minute] = time.split(':').map(Number);
  const next = localTime(now, timeZone).set({ hour, minute, second: 1 });
  if (next.isBefore(now)) next.add(1, 'day');
  return server.advance(next.diff(now));
}
