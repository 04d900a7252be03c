import { LIMITS } from '@mitaine/contract';
import { aContact, addTo } from '../../watch-settings';
import { SIGNED_IN } from '../people';

/** The only one linked to a contact. Not even the admin is. */
const CALLER = ['withoutLocation'];
const PARTY = { allow: CALLER, hidden: true };

export const arrange = family =>
  addTo(
    family,
    'contacts',
    aContact({ userId: family.withoutLocation.id, allowVoice: true }),
  );

async function ringing({ link, withoutLocation }) {
  await link.send('call.ring', { to: withoutLocation.id, media: 'voice' });
  const { body } = await withoutLocation.get('/me/incoming-calls');
  return { callId: body[0].id };
}

async function active(family) {
  const call = await ringing(family);
  await family.withoutLocation.phone.request('call.accept', call);
  return call;
}

const theCall = (_family, call) => call;
const aSignal = (_family, call) => ({
  ...call,
  round: 1,
  kind: 'candidate',
  sdp: 'candidate:1',
});

export const routes = {
  'GET /me/incoming-calls': { allow: SIGNED_IN },
};

export const requests = {
  'call.ring': {
    allow: CALLER,
    body: ({ watch }) => ({ watchId: watch.id, media: 'voice' }),
  },
  'call.end': {
    ...PARTY,
    given: ({ withoutLocation }) => withoutLocation.phone.next('call.ring'),
    body: (_family, { id }) => ({ callId: id }),
  },
  'call.accept': { ...PARTY, given: ringing, body: theCall },
  'call.alive': { ...PARTY, given: active, body: theCall },
  'call.signal': { ...PARTY, given: active, body: aSignal },
};

const duringCall = act => ({
  heardBy: CALLER,
  cause: async family => act(family, await active(family)),
});

export const events = {
  'call.ring': { heardBy: CALLER, cause: ringing },
  'call.accept': { heardBy: CALLER, cause: active },
  'call.check': duringCall(({ server }) =>
    server.advance(LIMITS.callCheckEveryMs),
  ),
  'call.signal': duringCall((family, call) =>
    family.link.send('call.signal', aSignal(family, call)),
  ),
  'call.end': duringCall(({ link }, call) => link.send('call.end', call)),
};
