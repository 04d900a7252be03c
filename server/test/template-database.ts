import { scratchDatabase } from '@mitaine/dev/database';
import { withDatabase } from '../src/admin/with-database';
import { BundledPlaces } from '../src/geo/bundled-places';

/** Migrates one database and gives it Canada's places. Each test file starts from a copy. */
export async function setup(project) {
  const template = await scratchDatabase('template');
  await withDatabase(template.url, db => new BundledPlaces(db).onModuleInit());
  project.provide('templateDatabase', template.name);
  return template.drop;
}
