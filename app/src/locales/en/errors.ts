import { LIMITS } from '@mitaine/contract';
import type * as fr from '../fr/errors';

export const errors: typeof fr.errors = {
  offline: 'This needs a connection. Check your network, then try again.',
  invalid_input: 'Some details need correcting.',
  malformed_body: 'The request could not be read. Try again.',
  not_a_clip: 'This recording is empty or incomplete.',
  clip_too_long: `A voice message lasts at most ${LIMITS.voiceSeconds} seconds.`,
  not_a_photo: 'This file is not a complete JPEG, PNG or WebP photo.',
  unauthorized: 'You were signed out. Sign in again.',
  wrong_credentials: 'The email or password is incorrect.',
  forbidden: 'You are not allowed to do this. Ask the family’s admin.',
  not_found: 'This item no longer exists.',
  already_member: 'This person is already in the family.',
  already_invited:
    'This address already has an invitation. You can resend it from the list.',
  unknown_invite:
    'This invitation is no longer valid. Look for a newer email, or ask for a new one.',
  wrong_account:
    'This invitation is for another account. Sign in with the address that received it.',
  invite_expired:
    'This invitation has expired. An admin of the family can send a new one.',
  invite_used: 'This invitation was already used.',
  member_limit: 'The family is full. Remove a member or an invitation first.',
  last_admin:
    'The family must keep a permanent admin. Make someone else an admin first.',
  last_emergency_contact:
    'Someone must always receive SOS alerts. Choose another permanent emergency contact first.',
  unknown_watch:
    'No watch has this IMEI and code. Check them on the back of the watch.',
  email_taken: 'An account already uses this email.',
  confirm_email_first:
    'First confirm the address that received your invitation, with the link we sent to it.',
  already_paired: 'This watch is already paired',
  pairing_closed:
    'This watch has been used before. To confirm that you have it in hand, tap Pair on its screen, then try again within 10 minutes.',
  contact_limit: `The watch holds at most ${LIMITS.contactsPerWatch} contacts. Delete one to add another.`,
  schedule_limit: `The watch holds at most ${LIMITS.schedulesPerWatch} schedules. Delete one to add another.`,
  days_off_limit: `The watch holds at most ${LIMITS.daysOffPerWatch} periods off. Delete one to add another.`,
  arrival_limit: `A watch has at most ${LIMITS.arrivalsPerWatch} expected arrivals. Delete one to add another.`,
  alarm_limit: `The watch holds at most ${LIMITS.alarmsPerWatch} alarms. Delete one to add another.`,
  media_limit:
    'You have reached the 30-day limit for photos and voice messages. You can still write and call.',
  sos_open: 'A real SOS is waiting for an answer. Acknowledge it first.',
  watch_busy: 'The watch is on another call. Try again in a moment.',
  wrong_call_state: 'This call has ended or was already answered.',
  in_class: 'The watch is in class mode. Try again after class.',
  watch_limit: `A family can have at most ${LIMITS.watchesPerFamily} watches.`,
  zone_limit: `A family can have up to ${LIMITS.zonesPerFamily} zones. Delete one first.`,
  idempotency_mismatch: 'This change could not be applied. Make it again.',
  too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Try again a little later.',
  server_error: 'Something went wrong on our side. Try again.',
  unavailable: 'The service is unavailable for the moment. Try again.',
};

export const fields: typeof fr.fields = {
  required: 'This field is required.',
  invalid: 'This value is not valid.',
  unknown_field: 'This field is not recognized. Update the app.',
  out_of_range: 'This value is outside the allowed range.',
  too_long: 'This text is too long.',
  message_too_long: `A message has at most ${LIMITS.messageLength} characters.`,
  name_too_long: `Use at most ${LIMITS.nameLength} characters.`,
  already_member: 'This person is already in the family.',
  already_invited:
    'This address already has an invitation. You can resend it from the list.',
  invalid_invite_link: 'Paste the whole link from the invitation email.',
  in_the_past: 'Choose a time that is still to come.',
  invalid_email: 'Enter an email such as name@example.ca.',
  email_taken: errors.email_taken,
  password_too_short: `Use at least ${LIMITS.passwordMinLength} characters.`,
  password_too_long: `Use at most ${LIMITS.passwordMaxLength} characters.`,
  wrong_password: 'This password is incorrect.',
  same_email: 'This is already your address.',
  wrong_code: 'This code is incorrect or has expired.',
  wrong_name: 'This is not this child’s name.',
  invalid_imei: 'Check the 15 digits of the IMEI.',
  invalid_pairing_code: 'The code has 6 letters or digits.',
  invalid_birth_year: `Enter a 4-digit year, for a child aged ${LIMITS.oldestChildYears} or under.`,
  invalid_phone:
    'Enter a number such as 514 555-0142, with no extension. For another country, start with +.',
  video_needs_member: 'Video needs a contact linked to a family member.',
  not_a_member: 'This person is not in the family.',
  member_has_contact: 'This member already has a contact on this watch.',
  label_too_long: `Use at most ${LIMITS.alarmLabelLength} characters.`,
  invalid_time: 'Choose a time from 00:00 to 23:59.',
  invalid_date: 'Choose a date from the calendar.',
  unknown_zone: 'This zone no longer exists. Choose another.',
  invalid_weekdays: 'Choose at least one day of the week.',
  end_not_after_start: 'The end must be later than the start.',
  last_day_before_first: 'The last day cannot be before the first.',
  day_has_passed: 'This date has already passed.',
  invalid_time_zone: 'This time zone is not recognized.',
  consent_required: 'Your consent is needed to pair the watch.',
};
