import {
  ERRORS,
  isRecord,
  type ErrorBody,
  type ErrorCode,
  type FieldErrors,
} from '@mitaine/contract';

export type FailureCode = ErrorCode | 'offline';

/** Why a request did not succeed. Screens turn the codes into sentences. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly fields: FieldErrors = {},
  ) {
    super(code);
  }
}

const isErrorBody = (body: unknown): body is ErrorBody =>
  isRecord(body) && typeof body.code === 'string' && body.code in ERRORS;

export function failureOf(response?: { status: number; data: unknown }) {
  if (!response) return new Failure('offline');
  const { status, data } = response;
  if (isErrorBody(data)) return new Failure(data.code, data.fields);
  // A proxy answered, or a newer server whose code this app does not know.
  if (status === 413) return new Failure('too_large');
  return new Failure(status > 500 ? 'unavailable' : 'server_error');
}

export const asFailure = (error: unknown) =>
  error instanceof Failure ? error : new Failure('server_error');

export const failureCode = (error: unknown) => asFailure(error).code;

const PASSING: FailureCode[] = [
  'offline',
  'unavailable',
  'rate_limited',
  'server_error',
];

/** Whether the very same request may succeed later. */
export const isPassing = (error: unknown) =>
  PASSING.includes(failureCode(error));
