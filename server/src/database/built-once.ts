import {
  sql,
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
} from 'kysely';
import type { Database } from './database';
import { keepPlanOf } from './prepared';

class Blank<Name> {
  constructor(readonly name: Name) {}
}

/** Leaves room for the value that each run gives under this name. */
export type BlankOf<Values> = <Name extends keyof Values>(
  name: Name,
) => RawBuilder<Values[Name]>;

/**
 * For a statement that runs with most batches of fixes, where building and planning
 * it would cost more than running it. Whatever changes between runs must be a blank.
 */
export function builtOnce<Values, Row>(
  build: (blank: BlankOf<Values>) => Compilable<Row> | RawBuilder<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  let built: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    if (!built) {
      built = build(name => sql`${new Blank(name)}`).compile(db.query);
      keepPlanOf(built.sql);
    }
    const parameters = built.parameters.map(parameter =>
      parameter instanceof Blank
        ? values[parameter.name as keyof Values]
        : parameter,
    );
    return (await db.query.executeQuery<Row>({ ...built, parameters })).rows;
  };
}
