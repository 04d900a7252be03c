import type {
  Me,
  MeChangesDto,
  ResetConfirmDto,
  ResetRequestDto,
  SignedIn,
  SignInDto,
  SignUpDto,
} from '@mitaine/contract';
import type { Write } from '../outbox/edit';
import { bearer, bodyOf, type Http } from './client';

export const signUp = (http: Http, account: SignUpDto) =>
  http.post<SignedIn>('/auth/signup', account).then(bodyOf);

export const signIn = (http: Http, credentials: SignInDto) =>
  http.post<SignedIn>('/auth/login', credentials).then(bodyOf);

export const renewToken = (http: Http) =>
  http.post<{ token: string }>('/auth/refresh').then(bodyOf);

export const revokeToken = (http: Http, token: string) =>
  http
    .post<void>('/auth/logout', undefined, { headers: bearer(token) })
    .then(bodyOf);

export const requestReset = (http: Http, request: ResetRequestDto) =>
  http.post<void>('/auth/reset', request).then(bodyOf);

export const confirmReset = (http: Http, reset: ResetConfirmDto) =>
  http.post<void>('/auth/reset/confirm', reset).then(bodyOf);

export const fetchMe = (http: Http) => http.get<Me>('/me').then(bodyOf);

export const changeMe = (body: MeChangesDto): Write => ({
  method: 'PATCH',
  path: '/me',
  body,
});
