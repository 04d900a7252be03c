import type { PasswordDto } from '@mitaine/contract';
import { bodyOf, once, type Http } from './client';
import { familyPath } from './collections';
import type { WatchRef } from './watches';

export const EXPORT_PATH = '/me/export';

export const deleteAccount = (http: Http, data: PasswordDto) =>
  http.delete<void>('/me', { data }).then(bodyOf);

export const unpairWatch = (http: Http, watch: WatchRef, key: string) =>
  http
    .delete<void>(
      `${familyPath(watch.familyId, 'watches')}/${watch.id}`,
      once(key),
    )
    .then(bodyOf);
