import type { Activity } from '@mitaine/contract';
import { bodyOf, type Http } from './client';
import { familyPath } from './collections';

export const ENTRIES_PER_PAGE = 50;

export const fetchActivity = (http: Http, familyId: string, before: string) =>
  http
    .get<Activity[]>(familyPath(familyId, 'activity'), {
      params: { limit: ENTRIES_PER_PAGE, before: before || undefined },
    })
    .then(bodyOf);
