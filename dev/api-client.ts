type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls one of the server's routes. A refusal throws, with the server's reason. */
export type ApiClient = <Answer = void>(
  method: Method,
  path: string,
  body?: object,
) => Promise<Answer>;

export function apiClient(serverUrl: string, token?: string): ApiClient {
  return async <Answer>(method: Method, path: string, body?: object) => {
    const response = await fetch(new URL(path, serverUrl), {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return (text ? JSON.parse(text) : undefined) as Answer;
  };
}
