import { ERRORS, type ErrorBody } from '@mitaine/contract';
import express, { type Request, type Response } from 'express';
import { Refusal, type Call, type Routes } from './routing';
import type { World } from './world';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface Exchange {
  /** The route's key, such as `'PATCH /me'`. */
  route: string;
  /** Parsed if it was JSON, and as text if it was multipart. */
  body: unknown;
  idempotencyKey?: string;
  answer?: unknown;
}

/** Takes over one request. `handle` runs the route; `'lost'` drops the connection unanswered. */
export type Interception = (handle: () => unknown) => unknown;

function callOf(world: World, request: Request): Call {
  const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
  return {
    world,
    token,
    path: request.path,
    body: request.body,
    param: name => String(request.params[name]),
    user() {
      const user = world.tokens.get(token);
      if (!user) throw new Refusal('unauthorized');
      return user;
    },
  };
}

function guard({ path, user, param }: Call) {
  if (path.startsWith('/auth/')) return;
  const belongs = user().memberships.some(
    ({ familyId }) => familyId === param('familyId'),
  );
  if (path.startsWith('/families/') && !belongs) throw new Refusal('not_found');
}

/** The HTTP half of the canned server. */
export class CannedApi {
  readonly app = express();
  /** Every request so far, oldest first. */
  readonly exchanges: Exchange[] = [];
  private readonly interceptions: [string, Interception][] = [];
  private readonly answersByKey = new Map<string, unknown>();

  constructor(
    private readonly world: World,
    routes: Routes,
  ) {
    this.app.use(express.json(), express.text({ type: 'multipart/*' }));
    for (const [route, handler] of Object.entries(routes)) {
      const [method = '', path = ''] = route.split(' ');
      this.app[method.toLowerCase() as Method](path, (request, response) =>
        this.serve(route, handler, request, response),
      );
    }
  }

  /** Lets a test refuse, delay or lose the next request to a route. */
  intercept(route: string, interception: Interception) {
    this.interceptions.push([route, interception]);
  }

  private takeInterception(route: string): Interception {
    const index = this.interceptions.findIndex(([wanted]) => wanted === route);
    const [taken] = index < 0 ? [] : this.interceptions.splice(index, 1);
    return taken?.[1] ?? (handle => handle());
  }

  private async serve(
    route: string,
    handler: Routes[string],
    request: Request,
    response: Response,
  ) {
    const call = callOf(this.world, request);
    const key = request.get('Idempotency-Key');
    const exchange: Exchange = { route, body: call.body, idempotencyKey: key };
    this.exchanges.push(exchange);

    const handle = () => {
      guard(call);
      if (key && this.answersByKey.has(key)) return this.answersByKey.get(key);
      // A copy, so that a delayed answer holds what was true when it was made.
      exchange.answer = structuredClone(handler(call));
      if (key) this.answersByKey.set(key, exchange.answer);
      return exchange.answer;
    };

    try {
      const answer = await this.takeInterception(route)(handle);
      if (answer === 'lost') request.socket.destroy();
      else if (answer === undefined) response.status(204).end();
      else response.json(answer);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, fields } = error;
      const [status, message] = ERRORS[code];
      response
        .status(status)
        .json({ code, message, fields } satisfies ErrorBody);
    }
  }
}
