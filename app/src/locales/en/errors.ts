import { LIMITS } from '@mitaine/contract';
import type * as fr from '../fr/errors';

export const errors: typeof fr.errors = {
  offline: 'This needs a connection. Check your network, then try again.',
  invalid_input: 'Some details need correcting.',
  malformed_body: 'The request could not be read. Try again.',
  not_a_photo: 'This file is not a whole JPEG, PNG or WebP photo.',
  unauthorized: 'You were signed out. Sign in again.',
  wrong_credentials: 'The email or the password is incorrect.',
  forbidden: 'You are not allowed to do this. Ask the family’s admin.',
  not_found: 'This item no longer exists.',
  unknown_watch:
    'No watch has this IMEI and code. Check them on the back of the watch.',
  email_taken: 'An account already uses this email.',
  already_paired: 'This watch is already paired',
  pairing_closed:
    'This watch has been used before. To confirm that you have it in hand, tap Pair on its screen, then try again within 10 minutes.',
  watch_limit: `A family can have at most ${LIMITS.watchesPerFamily} watches.`,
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
  name_too_long: `Use at most ${LIMITS.nameLength} characters.`,
  invalid_email: 'Enter an email such as name@example.ca.',
  email_taken: errors.email_taken,
  password_too_short: `Use at least ${LIMITS.passwordMinLength} characters.`,
  password_too_long: `Use at most ${LIMITS.passwordMaxLength} characters.`,
  wrong_code: 'This code is incorrect or has expired.',
  invalid_imei: 'Check the 15 digits of the IMEI.',
  invalid_pairing_code: 'The code has 6 letters or digits.',
  invalid_birth_year: `Enter a 4-digit year, for a child aged ${LIMITS.oldestChildYears} or under.`,
  invalid_time_zone: 'This time zone is not recognized.',
  consent_required: 'Your consent is needed to pair the watch.',
};
