import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path/posix';
import { partialOf, type DtoClass } from '@mitaine/contract';
import { checked, found, type Call, type Routes } from '../routing';

/** The four routes of a list. `complete` gives the fields that the server adds to a draft. */
export function collectionRoutes(
  pattern: string,
  Draft: DtoClass,
  complete: (call: Call) => object = () => ({}),
): Routes {
  const siblings = ({ world, path }: Call) =>
    world.list<{ id: string }>(dirname(path));
  const target = (call: Call) => found(siblings(call), call.param('id'));

  return {
    [`GET ${pattern}`]: ({ world, path }) => world.list(path),

    [`POST ${pattern}`]: call => {
      const record = {
        id: randomUUID(),
        ...complete(call),
        ...checked(Draft, call.body),
      };
      call.world.list(call.path).push(record);
      return record;
    },

    [`PATCH ${pattern}/:id`]: call =>
      Object.assign(target(call), checked(partialOf(Draft), call.body)),

    [`DELETE ${pattern}/:id`]: call => {
      siblings(call).splice(siblings(call).indexOf(target(call)), 1);
    },
  };
}
