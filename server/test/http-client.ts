/** Calls routes as one user, or as nobody. Each call answers `{status, body, headers}`. */
export function httpClient(server, token = undefined) {
  async function call(method, path, body = undefined, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await bodyOf(response),
    };
  }

  return {
    call,
    get: call.bind(null, 'GET'),
    post: call.bind(null, 'POST'),
    put: call.bind(null, 'PUT'),
    patch: call.bind(null, 'PATCH'),
    delete: call.bind(null, 'DELETE'),
  };
}

async function bodyOf(response) {
  const type = response.headers.get('content-type') ?? 'text';
  if (type.includes('json')) return response.json();
  if (type.startsWith('text')) return response.text();
  return Buffer.from(await response.arrayBuffer());
}

/** The body of a call that a test only makes to set things up. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

/** The code that a call was refused with, if it was. */
export const codeOf = async call => (await call).body.code;
