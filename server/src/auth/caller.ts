import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import type { Member } from '../families/member';

/** Who sent a request or a socket event, and from which sign-in. */
export interface Caller {
  userId: string;
  signInId: string;
}

export interface CallerInFamily extends Caller {
  /** Null unless the path names a family of theirs, and no watch of another. */
  member: Member | null;
}

export type SignedRequest = Request & { user?: CallerInFamily };

export const requestOf = (context: ExecutionContext) =>
  context.switchToHttp().getRequest<SignedRequest>();

export const SignedInAs = createParamDecorator(
  (_: unknown, context) => requestOf(context).user,
);
