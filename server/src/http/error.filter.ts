import { isRecord, type ErrorCode } from '@mitaine/contract';
import {
  Catch,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { logFailure } from '../logging/unattended';
import { Refusal } from './refusal';

/** Nest, Express and their parsers refuse with errors that carry a status. */
const FRAMEWORK_REFUSALS = new Map<unknown, ErrorCode>([
  [400, 'malformed_body'],
  [401, 'unauthorized'],
  [404, 'not_found'],
  [413, 'too_large'],
  [415, 'malformed_body'],
  [503, 'unavailable'],
]);

/** A write raced the deletion of its account, family or watch. */
const FOREIGN_KEY_VIOLATION = '23503';

/** The two errors of the multipart parser to which Nest gives no status. */
const NOT_A_FORM = /^(Unsupported|Malformed) content type/;

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const code = isRecord(error) && FRAMEWORK_REFUSALS.get(error.status);
  if (code) return new Refusal(code);
  if (isRecord(error) && error.code === FOREIGN_KEY_VIOLATION) {
    return new Refusal('not_found');
  }
  if (error instanceof Error && NOT_A_FORM.test(error.message)) {
    return new Refusal('malformed_body');
  }
  logFailure('A request', error);
  return new Refusal('server_error');
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, body } = asRefusal(error);
    // Half an answer must not pass for a whole one.
    if (response.headersSent) response.destroy();
    else response.status(status).type('json').json(body);
  }
}
