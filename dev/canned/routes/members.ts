import {
  InviteDto,
  LIMITS,
  MemberChangesDto,
  type FamilyMember,
  type Me,
  type Membership,
} from '@mitaine/contract';
import { checked, Refusal, type Call, type Routes } from '../routing';
import { collectionRoutes } from './collection';

interface Seat {
  user: Me;
  membership: Membership;
}

/** A family's members are the accounts that hold a membership of it. */
const seatsOf = ({ world, param }: Call): Seat[] =>
  world.accounts.flatMap(({ user }) =>
    user.memberships
      .filter(({ familyId }) => familyId === param('familyId'))
      .map(membership => ({ user, membership })),
  );

function seatNamedIn(call: Call): Seat {
  const seat = seatsOf(call).find(({ user }) => user.id === call.param('id'));
  if (!seat) throw new Refusal('not_found');
  return seat;
}

const asMember = ({ user, membership }: Seat): FamilyMember => ({
  ...membership,
  displayName: user.displayName,
  email: user.email,
  joinedAt: user.createdAt,
});

export const members: Routes = {
  'GET /families/:familyId/members': call => seatsOf(call).map(asMember),

  'PATCH /families/:familyId/members/:id': call => {
    const seat = seatNamedIn(call);
    Object.assign(seat.membership, checked(MemberChangesDto, call.body));
    return asMember(seat);
  },

  'DELETE /families/:familyId/members/:id': call => {
    const { user, membership } = seatNamedIn(call);
    user.memberships = user.memberships.filter(one => one !== membership);
  },

  ...collectionRoutes(
    '/families/:familyId/invites',
    InviteDto,
    ({ param }) => ({
      familyId: param('familyId'),
      status: 'invited',
      expiresAt: new Date(Date.now() + LIMITS.inviteLifeMs).toISOString(),
      acceptedAt: null,
    }),
  ),
};
