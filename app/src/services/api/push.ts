import type { PushTokenDto } from '@mitaine/contract';
import { bodyOf, type Http } from './client';

export const registerPhone = (http: Http, phone: PushTokenDto) =>
  http.put<void>('/me/push-tokens', phone).then(bodyOf);
