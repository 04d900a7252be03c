import { randomUUID } from 'node:crypto';
import type { SignedIn, SignInDto, SignUpDto } from '@mitaine/contract';
import { apiClient, type ApiClient } from '@mitaine/dev/api-client';
import type { Demo } from '@mitaine/dev/demo/start';

export interface Account extends SignedIn, SignInDto {
  /** The server's routes, called as this user. */
  api: ApiClient;
}

export const newcomer = (details: Partial<SignUpDto> = {}): SignUpDto => ({
  email: `parent-${randomUUID().slice(0, 8)}@example.com`,
  password: 'tuque et foulard',
  displayName: 'Alex',
  language: 'en',
  ...details,
});

async function enter(demo: Demo, path: string, body: SignInDto) {
  const signedIn = await apiClient(demo.url)<SignedIn>('POST', path, body);
  const { email, password } = body;
  const api = apiClient(demo.url, signedIn.token);
  return { ...signedIn, email, password, api } satisfies Account;
}

export const signUp = (demo: Demo, details?: Partial<SignUpDto>) =>
  enter(demo, '/auth/signup', newcomer(details));

export const signIn = (demo: Demo, { email, password }: SignInDto) =>
  enter(demo, '/auth/login', { email, password });
