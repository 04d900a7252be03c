/** Why one field was refused. The app has a sentence for each, in both languages. */
export const FIELD_CODES = [
  'required',
  'invalid',
  'unknown_field',
  'out_of_range',
  'too_long',
  'name_too_long',
  'message_too_long',
  'invalid_email',
  'email_taken',
  'already_member',
  'already_invited',
  'invalid_invite_link',
  'in_the_past',
  'password_too_short',
  'password_too_long',
  'wrong_password',
  'same_email',
  'wrong_code',
  'invalid_imei',
  'invalid_pairing_code',
  'invalid_birth_year',
  'invalid_phone',
  'video_needs_member',
  'not_a_member',
  'member_has_contact',
  'label_too_long',
  'invalid_time',
  'invalid_date',
  'invalid_weekdays',
  'end_not_after_start',
  'last_day_before_first',
  'day_has_passed',
  'invalid_time_zone',
  'consent_required',
] as const;
export type FieldCode = (typeof FIELD_CODES)[number];
export type FieldErrors = Record<string, FieldCode>;

/** Why a request was refused, with its HTTP status and the sentence that API callers read. */
export const ERRORS = {
  invalid_input: [400, 'Some fields are not valid.'],
  malformed_body: [400, 'The body could not be read.'],
  not_a_clip: [400, 'The file is not a whole voice recording.'],
  clip_too_long: [400, 'A voice clip lasts 60 seconds at most.'],
  not_a_photo: [400, 'The file is not a whole JPEG, PNG or WebP photo.'],
  unauthorized: [401, 'Sign in first.'],
  wrong_credentials: [401, 'The e-mail address or the password is wrong.'],
  forbidden: [403, 'You do not have this right in this family.'],
  not_found: [404, 'There is no such record.'],
  unknown_watch: [404, 'No watch has this IMEI and pairing code.'],
  unknown_invite: [404, 'This invitation was cancelled or replaced.'],
  wrong_account: [404, 'This invitation is for another e-mail address.'],
  invite_expired: [409, 'This invitation has expired.'],
  invite_used: [409, 'This invitation was already used.'],
  already_member: [409, 'This person is already in the family.'],
  already_invited: [409, 'This address already has an invitation.'],
  member_limit: [409, 'This family has as many members as it may.'],
  last_admin: [409, 'A family keeps one admin whose access has no end.'],
  last_emergency_contact: [
    409,
    'A family keeps one emergency contact whose access has no end.',
  ],
  email_taken: [409, 'An account already has this e-mail address.'],
  already_paired: [409, 'This watch is already paired.'],
  pairing_closed: [409, 'Tap Pair on the watch, then try again.'],
  contact_limit: [409, 'This watch has as many contacts as it may.'],
  schedule_limit: [409, 'This watch has as many schedules as it may.'],
  days_off_limit: [409, 'This watch has as many days off as it may.'],
  alarm_limit: [409, 'This watch has as many alarms as it may.'],
  in_class: [409, 'The watch is in class mode.'],
  watch_busy: [409, 'The watch is on another call.'],
  wrong_call_state: [409, 'The call is not in a state that allows this.'],
  watch_limit: [409, 'This family has as many watches as it may.'],
  zone_limit: [409, 'This family has as many zones as it may.'],
  idempotency_mismatch: [409, 'This key was used for another request.'],
  too_large: [413, 'The request is too large.'],
  rate_limited: [429, 'Too many attempts. Try again later.'],
  server_error: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'The service is not ready. Try again.'],
} as const satisfies Record<string, readonly [number, string]>;
export type ErrorCode = keyof typeof ERRORS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
}
