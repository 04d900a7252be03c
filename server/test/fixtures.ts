import { randomUUID } from 'node:crypto';
import { imeiCheckDigit } from '@mitaine/contract';
import { sha256 } from '../src/crypto/digests';
import { hashOfLabel } from '../src/pairing/pairing.repository';
import { httpClient, ok } from './http-client';

export const PASSWORD = 'tuque et foulard';

let serial = 0;

/** Headers that make a call come from an address of its own. */
export const fromNewAddress = () => ({
  'x-forwarded-for': `2001:db8:${(++serial).toString(16)}::1`,
});

/** A new account with a phone: the user's fields, their token, and `get`, `post` and so on as them. */
export async function signUp(server, fields = {}) {
  const form = {
    email: `parent${++serial}@example.ca`,
    password: PASSWORD,
    displayName: 'Camille',
    language: 'en',
    ...fields,
  };
  const { token, user } = await ok(
    httpClient(server).post('/auth/signup', form, fromNewAddress()),
  );
  const client = httpClient(server, token);
  const pushToken = `phone-of-${user.id}`;
  await ok(
    client.put('/me/push-tokens', { token: pushToken, platform: 'android' }),
  );
  return { ...user, token, pushToken, ...client };
}

/** What the factory knows of a watch. */
export function newStock() {
  const digits = String(35_000_000_000_000 + ++serial);
  return {
    imei: digits + imeiCheckDigit(digits),
    pairingCode: 'K7M2QX',
    secret: randomUUID(),
  };
}

export async function stockWatch(server) {
  const stock = newStock();
  await server.sql(
    'insert into stock (imei, pairing_code_hash, secret_hash) values ($1, $2, $3)',
    [stock.imei, hashOfLabel(stock), sha256(stock.secret)],
  );
  return stock;
}

export const pairingForm = ({ imei, pairingCode }, fields = {}) => ({
  imei,
  pairingCode,
  childName: 'Léa',
  birthYear: new Date().getFullYear() - 9,
  timeZone: 'America/Toronto',
  consent: true,
  ...fields,
});

/** The body that sets a child's photo. It claims to hold a JPEG, whatever it holds. */
export function portraitForm(content) {
  const form = new FormData();
  form.set('photo', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** A newly paired Watch, with its `secret` and the `path` of its routes. */
export async function pairWatch(server, admin, fields = {}) {
  const stock = await stockWatch(server);
  const watch = await ok(
    admin.post('/watches/pair', pairingForm(stock, fields)),
  );
  // A server that heard of the pairing late would close the link that the test has just opened.
  await server.noticesHeard();
  const path = `/families/${watch.familyId}/watches/${watch.id}`;
  return { ...stock, ...watch, path };
}

/** An admin and their child's watch. */
export async function newFamily(server, watchFields = {}) {
  const admin = await signUp(server);
  const watch = await pairWatch(server, admin, watchFields);
  const id = watch.familyId;
  return { id, path: `/families/${id}`, admin, watch };
}

/** A new account that is already in the family, with no right but those in `standing`. */
export async function addMember(server, family, standing = {}, profile = {}) {
  const user = await signUp(server, { displayName: 'Mamie', ...profile });
  await server.sql(
    `insert into memberships (
       family_id, user_id, role, relation, can_see_location, is_emergency_contact, joined_at
     ) values ($1, $2, $3, $4, $5, $6, $7)`,
    [
      family.id,
      user.id,
      standing.role ?? 'member',
      standing.relation ?? 'grandparent',
      standing.canSeeLocation ?? false,
      standing.isEmergencyContact ?? false,
      server.clock.now(),
    ],
  );
  return user;
}
