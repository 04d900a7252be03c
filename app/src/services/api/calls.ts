import type { CallSession } from '@mitaine/contract';
import { bodyOf, type Http } from './client';

export const fetchIncomingCalls = (http: Http) =>
  http.get<CallSession[]>('/me/incoming-calls').then(bodyOf);
