import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** One subscriber holds a whole IPv6 /64, so all of it counts as one address. */
function networkOf(address = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const bytes = ipaddr.process(address).toByteArray();
  return bytes.slice(0, 8).join('.');
}

/** Where a request comes from, as the limits count it. */
export const NetworkAddress = createParamDecorator((_: unknown, context) =>
  networkOf(context.switchToHttp().getRequest<Request>().ip),
);
