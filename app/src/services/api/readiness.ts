import type { SosPractice, SosReadiness } from '@mitaine/contract';
import { bodyOf, once, type Http } from './client';
import { familyPath, fetchList } from './collections';

export const fetchReadiness = (http: Http, familyId: string) =>
  fetchList<SosReadiness>(http, familyPath(familyId, 'sos-readiness'));

export const startPractice = (http: Http, familyId: string, key: string) =>
  http
    .post<SosPractice>(familyPath(familyId, 'sos-test'), undefined, once(key))
    .then(bodyOf);

export const confirmPractice = (http: Http, { familyId, id }: SosPractice) =>
  http
    .post<SosPractice>(familyPath(familyId, `sos-test/${id}/confirm`))
    .then(bodyOf);
