import type { Write } from '../outbox/edit';
import { bodyOf, type Http } from './client';

export const familyPath = (familyId: string, subject: string) =>
  `/families/${familyId}/${subject}`;

export const fetchList = <T>(http: Http, path: string) =>
  http.get<T[]>(path).then(bodyOf);

export const createIn = (path: string, body: object): Write => ({
  method: 'POST',
  path,
  body,
});

export const updateIn = (path: string, id: string, body: object): Write => ({
  method: 'PATCH',
  path: `${path}/${id}`,
  body,
});

export const removeFrom = (path: string, id: string): Write => ({
  method: 'DELETE',
  path: `${path}/${id}`,
});
