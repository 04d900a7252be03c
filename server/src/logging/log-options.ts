import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Options } from 'pino-http';

/** Libraries quote what they choked on: addresses, values, coordinates. */
const withoutValues = (text: string) =>
  text
    .replace(/[^\s/]+@[^\s/]+/g, '[address]')
    .replace(/: ".*"/g, ': [value]')
    .replace(/-?\d+\.\d{3,}/g, '[number]');

export function describeError(error: Partial<NodeJS.ErrnoException>) {
  return {
    code: error.code,
    stack: withoutValues((error.stack ?? error.message ?? '').slice(0, 2000)),
  };
}

/** Paths and queries hold tokens and places, so only the route's pattern is logged. */
function describeExchange(
  request: IncomingMessage & { route?: { path: string } },
  response: ServerResponse,
  { responseTime }: { responseTime: number },
) {
  return {
    route: request.route?.path,
    status: response.statusCode,
    responseTime,
  };
}

export const logOptions = (level: string): Options => ({
  level,
  serializers: {
    req: ({ id, method }: IncomingMessage) => ({ id, method }),
    err: describeError,
  },
  customSuccessObject: describeExchange,
  customErrorObject: (request, response, _error, logged) =>
    describeExchange(request, response, logged as { responseTime: number }),
});
