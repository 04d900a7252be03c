import type {
  Command,
  PairWatchDto,
  SettingSync,
  Watch,
  WatchLabelDto,
} from '@mitaine/contract';
import type { LocalFile } from '../../device/parts';
import type { Write } from '../outbox/edit';
import { bodyOf, once, type Http } from './client';
import { familyPath } from './collections';

export type WatchRef = Pick<Watch, 'id' | 'familyId'>;

export const watchPath = (watch: WatchRef, subject: string) =>
  `${familyPath(watch.familyId, 'watches')}/${watch.id}/${subject}`;

export const checkLabel = (http: Http, label: WatchLabelDto) =>
  http.post<void>('/watches/check', label).then(bodyOf);

export const pairWatch = (http: Http, pairing: PairWatchDto, key: string) =>
  http.post<Watch>('/watches/pair', pairing, once(key)).then(bodyOf);

export const locateWatch = (http: Http, watch: WatchRef) =>
  http.post<Command>(watchPath(watch, 'locate')).then(bodyOf);

export const ringWatch = (http: Http, watch: WatchRef) =>
  http.post<Command>(watchPath(watch, 'ring')).then(bodyOf);

export const retrySync = (http: Http, watch: WatchRef) =>
  http.post<SettingSync[]>(watchPath(watch, 'sync')).then(bodyOf);

export const putPhoto = (watch: WatchRef, file: LocalFile): Write => ({
  method: 'PUT',
  path: watchPath(watch, 'photo'),
  upload: { field: 'photo', file },
});

export const deletePhoto = (watch: WatchRef): Write => ({
  method: 'DELETE',
  path: watchPath(watch, 'photo'),
});
