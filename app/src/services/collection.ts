import type { FamilySubject } from '@mitaine/contract';
import { queryOptions, type QueryKey } from '@tanstack/react-query';
import type { Http } from './api/client';
import { familyPath, fetchList } from './api/collections';
import { watchPath, type WatchRef } from './api/watches';
import { keys } from './cache/keys';

/** Where a list lives, on the server and in the cache. */
export interface Collection {
  path: string;
  queryKey: QueryKey;
}

export const familyCollection = (
  familyId: string,
  subject: FamilySubject,
): Collection => ({
  path: familyPath(familyId, subject),
  queryKey: keys.subject(familyId, subject),
});

export const watchCollection = (
  watch: WatchRef,
  subject: FamilySubject,
): Collection => ({
  path: watchPath(watch, subject),
  queryKey: keys.subject(watch.familyId, subject, watch.id),
});

export const listQuery = <T>(http: Http, { path, queryKey }: Collection) =>
  queryOptions({ queryKey, queryFn: () => fetchList<T>(http, path) });
