import { Advice, messageOf } from './command-line';

const NAME_ANOTHER =
  'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/postgres, with a user who may create databases.';

/** With a bare `/` or `#` in the password, a piece of it can pass for the host. */
export function parseDatabaseUrl(text: string): URL {
  const url = URL.parse(text);
  if (url && !(url.pathname + url.hash).includes('@')) return url;
  throw new Advice(
    `DATABASE_URL is not an address: ${NAME_ANOTHER}\n` +
      'In the password, write # as %23, / as %2F, ? as %3F and @ as %40.',
  );
}

/** Says what to do about a failure to reach PostgreSQL, or to create a database there. */
export function adviseOnDatabase({ host }: URL, error: unknown): Advice {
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
