import { HelloDto, parseDto } from '@mitaine/contract';
import {
  createParamDecorator,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { requestOf } from '../auth/caller';
import { Refusal } from '../http/refusal';
import { WatchCredentials } from '../watch-link/credentials';

export const AsWatch = createParamDecorator(
  (_: unknown, context) => requestOf(context).watch,
);

/** Admits a paired watch by HTTP Basic authentication, with its IMEI and its secret. */
@Injectable()
export class WatchGuard implements CanActivate {
  constructor(private readonly credentials: WatchCredentials) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = requestOf(context);
    const [, encoded = ''] =
      /^Basic (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    const [imei, ...secret] = Buffer.from(encoded, 'base64')
      .toString()
      .split(':');
    const claim = parseDto(HelloDto, { imei, secret: secret.join(':') }).value;
    const identity = claim && (await this.credentials.identify(claim));
    if (identity === 'unpaired') throw new Refusal('not_found');
    if (typeof identity !== 'object') throw new Refusal('unauthorized');
    request.watch = identity;
    return true;
  }
}
