import {
  dayAfter,
  readClock,
  SCHOOL_WEEK,
  WEEK,
  weekdayOf,
  type AlarmDto,
  type ClassScheduleDto,
  type ContactDto,
  type DaysOffDto,
  type Me,
} from '@mitaine/contract';
import type { SeedStep } from './context';

const ALARMS: AlarmDto[] = [
  {
    label: 'Devoirs',
    time: '16:30',
    weekdays: [1, 2, 3, 4],
    category: 'homework',
  },
  { label: 'Souper', time: '18:00', weekdays: WEEK, category: 'meal' },
  { label: 'Patin', time: '09:30', weekdays: [6], category: 'activity' },
];

const SCHOOL_DAY: ClassScheduleDto = {
  weekdays: SCHOOL_WEEK,
  start: '08:00',
  end: '15:30',
};

const contactOf = (user: Me, relation: string, phone: string): ContactDto => ({
  name: user.displayName,
  userId: user.id,
  relation,
  phone,
  allowVideo: true,
});

/** Gives both watches their contacts, alarms and school hours. The caregiver gets no contact. */
export const setUpWatches: SeedStep = async ({
  api,
  familyPath,
  children,
  admin,
  grandparent,
}) => {
  const today = readClock(children.lea.clock, Date.now()).day;
  const laterMonday = dayAfter(today, 29 - weekdayOf(today));
  const lists = {
    contacts: [
      contactOf(admin, 'parent', '514 555-0142'),
      contactOf(grandparent.user, 'grandparent', '450 555-0177'),
      { name: 'Oncle Marc', relation: 'relative', phone: '438 555-0119' },
    ] satisfies ContactDto[],
    alarms: ALARMS,
    'class-schedules': [SCHOOL_DAY],
    'days-off': [
      {
        label: 'Semaine de relâche',
        firstDay: laterMonday,
        lastDay: dayAfter(laterMonday, 4),
      },
    ] satisfies DaysOffDto[],
  };

  for (const { id } of Object.values(children)) {
    const path = `${familyPath}/watches/${id}`;
    // Off, so that messages and calls can be tried during school hours too.
    await api('PATCH', path, { classModeEnabled: false });
    for (const [list, items] of Object.entries(lists)) {
      for (const item of items) await api('POST', `${path}/${list}`, item);
    }
  }
};
