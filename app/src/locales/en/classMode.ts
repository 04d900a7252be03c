import type * as fr from '../fr/classMode';

export const classMode: typeof fr.classMode = {
  title: 'Class mode',
  titleOf: 'Class mode for {{name}}',
  effect: 'During a schedule, only SOS and emergency contacts get through.',
  offEffect: 'Off: the watch can ring in class.',
  until: 'In class until {{time}}',
  next: 'Next: {{when}}',
  lifted: 'Lifted by an SOS until {{time}}',
  off: 'Off',
  noneActive: 'No schedule is on',
  schedules: 'Schedules',
  pausedSchedules: 'Schedules, all paused',
  none: 'No schedule yet',
  noneHelp: 'Until there is one, the watch can ring at school.',
  add: 'Add a schedule',
  new: 'New schedule',
  edit: 'Edit schedule',
  deleteMessage: 'This schedule will no longer put the watch in class mode.',
  wholeDay: 'We suggest the whole school day.',
  wholeDayWhy:
    'Quebec’s schools ban these devices from the first bell to the last, recess and lunch included.',
  start: 'Start',
  end: 'End',
};

export const daysOff: typeof fr.daysOff = {
  title: 'Days off',
  today: 'No school today',
  inRange: 'Today is part of the days off below.',
  unnamed: 'No school',
  add: 'Add days off',
  new: 'New days off',
  edit: 'Edit days off',
  deleteMessage: 'These days will be school days again.',
  label: 'Name (optional)',
  labelExample: 'March break',
  firstDay: 'First day',
  lastDay: 'Last day',
  effect:
    'Class mode and expected arrivals are suspended on these days. Alarms still ring.',
};
