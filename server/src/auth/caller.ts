import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import type { Member } from '../families/member';
import type { PairedWatch } from '../watch-link/frame';

/** Who sent a request or a socket event, and from which sign-in. */
export interface Caller {
  userId: string;
  signInId: string;
}

export interface CallerInFamily extends Caller {
  /** Null unless the path names a family of theirs, and no watch of another. */
  member: Member | null;
}

export type SignedRequest = Request & {
  user?: CallerInFamily;
  watch?: PairedWatch;
};

export const requestOf = (context: ExecutionContext) =>
  context.switchToHttp().getRequest<SignedRequest>();

/** The account or the watch that limits are counted against. */
export const senderOf = ({ user, watch }: SignedRequest) =>
  user?.userId ?? watch?.imei;

export const isWrite = ({ method }: Request) =>
  method !== 'GET' && method !== 'HEAD';

export const patternOf = ({ route }: Request) =>
  (route as { path: string }).path;

export const SignedInAs = createParamDecorator(
  (_: unknown, context) => requestOf(context).user,
);
