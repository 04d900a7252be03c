import { Advice, messageOf } from './command-line';

const NAME_ANOTHER =
  'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/postgres, with a user who may create databases.';

/** Says what to do about a failure to reach PostgreSQL, or to create a database there. */
export function adviseOnDatabase(serverUrl: string, error: unknown): Advice {
  const host = URL.parse(serverUrl)?.host;
  if (host === undefined) {
    return new Advice(`DATABASE_URL is not an address: ${NAME_ANOTHER}`);
  }
  // A name with several addresses fails as an AggregateError.
  const unanswered =
    error instanceof AggregateError ||
    (error instanceof Error && 'syscall' in error);
  return new Advice(
    unanswered
      ? `PostgreSQL does not answer at ${host}.\nStart it, or ${NAME_ANOTHER}`
      : `PostgreSQL at ${host} refused: ${reasonOf(error)}.\nTo go on, ${NAME_ANOTHER}`,
  );
}

/** With no password to give, pg fails in words that only SASL's authors would follow. */
const reasonOf = (error: unknown) =>
  messageOf(error).replace(/^SASL: .*/, 'it needs a password');
