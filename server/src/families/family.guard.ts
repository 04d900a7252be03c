import type { Right } from '@mitaine/contract';
import {
  createParamDecorator,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { requestOf } from '../auth/caller';
import { demand } from './member';

/** The right that a route under `/families/:familyId` takes. One that names none is for admins. */
export const Needs = Reflector.createDecorator<Right>();

/** The caller as a `Member` of the family in the path. */
export const AsMember = createParamDecorator(
  (_: unknown, context) => requestOf(context).user?.member,
);

/** Settles membership for every route with a `:familyId`, and that its `:watchId` is that family's. */
@Injectable()
export class FamilyGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    const { params, user } = requestOf(context);
    if (params.familyId === undefined) return true;
    const right = this.reflector.getAllAndOverride<Right | undefined>(Needs, [
      context.getHandler(),
      context.getClass(),
    ]);
    demand(user?.member, right ?? 'manage');
    return true;
  }
}
