import type {
  EmailChangeDto,
  Me,
  MeChangesDto,
  PasswordChangeDto,
  ResetConfirmDto,
  ResetRequestDto,
  SignedIn,
  SignIn,
  SignInDto,
  SignUpDto,
  SupportContact,
} from '@mitaine/contract';
import type { Write } from '../outbox/edit';
import { bearer, bodyOf, once, type Http } from './client';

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

export const resendConfirmation = (http: Http) =>
  http.post<void>('/me/confirmation').then(bodyOf);

export const changeEmail = (http: Http, change: EmailChangeDto) =>
  http.put<Me>('/me/email', change).then(bodyOf);

/** With its key, trying again after a lost answer does not call the old password wrong. */
export const changePassword = (
  http: Http,
  change: PasswordChangeDto,
  key: string,
) => http.put<void>('/me/password', change, once(key)).then(bodyOf);

export const fetchSignIns = (http: Http) =>
  http.get<SignIn[]>('/me/sign-ins').then(bodyOf);

export const endSignIn = (http: Http, id: string) =>
  http.delete<void>(`/me/sign-ins/${id}`).then(bodyOf);

export const fetchSupport = (http: Http) =>
  http.get<SupportContact>('/support').then(bodyOf);

export const fetchMe = (http: Http) => http.get<Me>('/me').then(bodyOf);

export const changeMe = (body: MeChangesDto): Write => ({
  method: 'PATCH',
  path: '/me',
  body,
});
