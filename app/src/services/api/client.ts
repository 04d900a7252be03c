import {
  create,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { TIMING } from '../../config/timing';
import type { Connection } from '../connection';
import type { ServerClock } from '../serverClock';
import { failureOf } from './failure';

export type Http = AxiosInstance;

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    onSettled?: (response?: AxiosResponse) => void;
  }
}

interface ClientParts {
  serverUrl: string;
  clock: ServerClock;
  connection: Connection;
  token: () => string | undefined;
  onTokenRefused: () => void;
}

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

/** The app's one HTTP client. A request that fails rejects with a `Failure`. */
export function createClient(parts: ClientParts): Http {
  const { clock, connection } = parts;
  const http = create({
    baseURL: parts.serverUrl,
    timeout: TIMING.requestTimeoutMs,
  });

  function prepare(request: InternalAxiosRequestConfig) {
    const token = parts.token();
    if (token) request.headers.set(bearer(token), false);

    const sentAt = Date.now();
    // A long upload says nothing about how fresh the screen is.
    const stopTiming = request.method === 'get' ? connection.timeRead() : null;
    request.onSettled = response => {
      stopTiming?.();
      const date: unknown = response?.headers.date;
      if (typeof date === 'string') clock.correct(date, sentAt);
    };
    return request;
  }

  function accept(response: AxiosResponse) {
    response.config.onSettled?.(response);
    connection.report(true);
    return response;
  }

  function refuse(error: unknown): never {
    if (!isAxiosError(error)) throw error;
    const { config: request, response } = error;
    request?.onSettled?.(response);

    const failure = failureOf(response);
    if (!request?.signal?.aborted) {
      connection.report(!['offline', 'unavailable'].includes(failure.code));
    }
    // A late answer to an earlier sign-in must not end this one.
    const token = parts.token();
    const isCurrent =
      token && request?.headers.Authorization === bearer(token).Authorization;
    if (failure.code === 'unauthorized' && isCurrent) parts.onTokenRefused();
    throw failure;
  }

  // Synchronous, so that a request bears the token of whoever made it.
  http.interceptors.request.use(prepare, null, { synchronous: true });
  http.interceptors.response.use(accept, refuse);
  return http;
}

export const bodyOf = <T>(response: AxiosResponse<T>) => response.data;

/** The options that make a repeated write harmless. */
export const once = (key: string) => ({ headers: { 'Idempotency-Key': key } });
