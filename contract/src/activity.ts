/** What a family's log can record. */
export const ACTIVITY_ACTIONS = [
  'invite_sent',
  'invite_cancelled',
  'setting_changed',
  'member_joined',
  'member_changed',
  'member_promoted',
  'member_demoted',
  'member_removed',
  'member_left',
  'access_ended',
  'watch_unpaired',
] as const;
export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];
