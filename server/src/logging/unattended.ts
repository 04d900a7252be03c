import { Logger } from '@nestjs/common';

const logger = new Logger('Mitaine');

export function logFailure(what: string, err: unknown): void {
  logger.error({ err }, `${what} failed`);
}

/** Lets work go on with nobody waiting for it. A failure is logged, and never ends the process. */
export function unattended(what: string, work: unknown): Promise<void> {
  return Promise.resolve(work).then(
    () => undefined,
    (error: unknown) => logFailure(what, error),
  );
}
