import type * as fr from '../fr/alarms';

export const alarms: typeof fr.alarms = {
  title: 'Alarms',
  titleOf: 'Alarms for {{name}}',
  next: 'Next: {{label}}, {{when}}',
  allOff: 'No alarm is on',
  none: 'No alarms yet',
  noneHelp: 'An alarm reminds your child of a meal, homework or an activity.',
  add: 'Add an alarm',
  new: 'New alarm',
  edit: 'Edit alarm',
  deleteMessage: 'This alarm will no longer ring on the watch.',
  label: 'Label',
  labelHint: 'The watch shows it when it rings.',
  time: 'Time',
  timeHint: 'In class mode, the alarm shows without a sound.',
  category: 'Category',
  categories: {
    meal: 'Meal',
    homework: 'Homework',
    activity: 'Activity',
  },
};
