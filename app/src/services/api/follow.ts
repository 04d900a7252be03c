import type { Follow } from '@mitaine/contract';
import { bodyOf, type Http } from './client';
import { watchPath, type WatchRef } from './watches';

export const fetchFollow = (http: Http, watch: WatchRef) =>
  http.get<Follow>(watchPath(watch, 'follow')).then(bodyOf);

export const setFollow = (watch: WatchRef) => (http: Http, minutes: number) =>
  http.post<Follow>(watchPath(watch, 'follow'), { minutes }).then(bodyOf);
