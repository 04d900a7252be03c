import { parametersOf } from './attempts';

// docs/family.md tells what a subject's file holds.
export const SUBJECTS = import.meta.glob('./subjects/*.ts', { eager: true });
export const stated = kind =>
  Object.assign({}, ...Object.values(SUBJECTS).map(subject => subject[kind]));
export const casesOf = (expectations = {}) =>
  Object.entries(expectations).flatMap(([key, cases]) =>
    [cases].flat().map(one => [key, one]),
  );

export async function idsFor(route, family, count = Infinity) {
  const ids = {};
  for (const parameter of parametersOf(route).slice(0, count)) {
    ids[parameter] = await family.records[parameter](family, ids);
  }
  return ids;
}

export const pathOf = (route, ids) =>
  route.split(' ')[1].replace(/:(\w+)/g, (_match, parameter) => ids[parameter]);
