import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { createIn, removeFrom, updateIn } from '../services/api/collections';
import { listQuery, type Collection } from '../services/collection';
import { newId } from '../services/ids';
import { withEdits, type Identified } from '../services/outbox/effects';
import { useOutboxItems } from './useOutbox';

const NONE: never[] = [];

/**
 * Edits of a list, through the outbox. Each resolves once it is safe on the
 * phone. `label` names the record if the server then refuses.
 */
export function useCollectionEdits<T extends Identified, Draft extends object>({
  path,
  queryKey,
}: Collection) {
  const { outbox } = useSession();
  return {
    /** `assumed` stands for the fields that the server will add. */
    create: (draft: Draft, label: string, assumed?: Partial<T>) =>
      outbox.add({
        label,
        write: createIn(path, draft),
        effect: {
          kind: 'create',
          queryKey,
          recordId: newId(),
          fields: { ...assumed, ...draft },
        },
      }),

    update: (recordId: string, changes: Partial<Draft>, label: string) =>
      outbox.add({
        label,
        write: updateIn(path, recordId, changes),
        effect: { kind: 'update', queryKey, recordId, fields: changes },
      }),

    remove: (recordId: string, label: string) =>
      outbox.add({
        label,
        write: removeFrom(path, recordId),
        effect: { kind: 'remove', queryKey, recordId },
      }),
  };
}

/** A family's list as the user last left it, online or not, with the ways to edit it. */
export function useCollection<T extends Identified, Draft extends object>(
  collection: Collection,
) {
  const { outbox } = useSession();
  const query = useQuery(listQuery<T>(useServices().http, collection));
  const edits = useCollectionEdits<T, Draft>(collection);
  const records = withEdits<T>(
    query.data ?? NONE,
    useOutboxItems(collection.queryKey),
  );

  return {
    ...edits,
    records,
    isLoaded: query.data !== undefined,
    error: query.error,
    refetch: query.refetch,
    /** Also finds a record by the id that it had before the server took it. */
    find: (id: string) =>
      records.find(
        record => outbox.currentId(record.id) === outbox.currentId(id),
      ),
  };
}
