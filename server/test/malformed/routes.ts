import { ERRORS } from '@mitaine/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { parametersOf, signedInAnew } from '../rights/attempts';
import { idsFor, pathOf, stated } from '../rights/expectations';
import { anyText, brief, RUNS, samples, spoilers } from './values';

const encoded = text => encodeURIComponent(text.toWellFormed());
const anySegment = fc.oneof(anyText.map(encoded), fc.constantFrom('%', '%FF'));

export const CONTENT_TYPES = [
  'application/json',
  'application/json; charset=utf-99',
  'multipart/form-data',
  'multipart/form-data; boundary=b',
  'multipart/mixed; boundary=b',
  'multipart/form-data; boundary="b',
  'application/x-www-form-urlencoded',
  ';',
];
export const UNFINISHED = [
  '{"a":',
  '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nx',
  '--b\r\nbroken\r\n\r\n--b--',
];

/** A body that is not what its headers say. */
const unreadable = fc.tuple(
  fc.oneof(fc.constantFrom(...UNFINISHED), anyText),
  fc.record({
    'content-type': fc.constantFrom(...CONTENT_TYPES),
    'content-encoding': fc.constantFrom('identity', 'identity', 'gzip', 'x'),
    'idempotency-key': fc.constantFrom('', '', '', 'k'.repeat(201)),
  }),
);

/** A spoiled form stays a form, so that it reaches the same parser. */
export function spoiled(valid, spoil) {
  if (!(valid instanceof FormData)) return JSON.stringify(spoil(valid));
  const form = new FormData();
  for (const [field, value] of Object.entries(
    spoil(Object.fromEntries(valid)) ?? {},
  )) {
    form.append(
      field,
      value instanceof Blob || typeof value === 'string'
        ? value
        : JSON.stringify(value),
    );
  }
  return form;
}

export function expectHandled({ status, body }, sent) {
  expect.soft(status, brief(sent)).toBeLessThan(500);
  // The pages that mails link to refuse in HTML.
  if (status >= 400 && typeof body !== 'string') {
    expect.soft(ERRORS[body.code]?.[0], brief(sent)).toBe(status);
  }
}

/** The names that OpenAPI gives for a route's query and body. */
function namesOf(openApi, route) {
  const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
  const { parameters = [], requestBody } =
    openApi.paths[path]?.[method.toLowerCase()] ?? {};
  const dto = requestBody?.content['application/json']?.schema.$ref
    ?.split('/')
    .at(-1);
  return {
    query: parameters.filter(one => one.in === 'query').map(one => one.name),
    body: Object.keys(openApi.components.schemas[dto]?.properties ?? {}),
  };
}

/**
 * Starts from the valid call that the rights test makes, as someone who may make it.
 * Answers whether one was taken that may have filled a list or changed a password.
 */
export async function spoilRoute(family, route, expectation, openApi) {
  const { server } = family;
  const [method] = route.split(' ');
  const user = family[expectation.allow[0] ?? 'admin'];
  const records = { ...stated('records'), ...expectation.records };
  const names = namesOf(openApi, route);
  const query = expectation.query?.(family) ?? '';
  const validBody = () => expectation.body?.(family, user);
  let ids, client, leftTraces;

  async function send({ badIds, search = query, body, headers }) {
    ids ??= await idsFor(route, { ...family, records });
    client ??= expectation.endsSignIn ? await signedInAnew(server, user) : user;
    const path = pathOf(route, { ...ids, ...badIds }) + search;
    const answer = await client.call(method, path, body, headers);
    expectHandled(answer, [path, headers, body]);
    if (method !== 'GET') await server.sql('delete from rate_limits');
    if (answer.status >= 300) return;
    if (method === 'DELETE') ids = undefined;
    client = undefined;
    leftTraces = expectation.body && ['POST', 'PUT'].includes(method);
  }

  const few = Math.ceil(RUNS / 6);
  for (const parameter of parametersOf(route)) {
    for (const segment of samples(route + parameter, anySegment, few)) {
      await send({ badIds: { [parameter]: segment }, body: await validBody() });
    }
  }
  for (const name of names.query) {
    const spelling = fc.constantFrom(
      name,
      name,
      `${name}[a]`,
      `${name}=1&${name}`,
    );
    const rest = new URLSearchParams(query);
    rest.delete(name);
    for (const pair of samples(route + name, fc.tuple(spelling, anySegment))) {
      await send({ search: `?${rest.toString()}&${pair.join('=')}` });
    }
  }
  if (method === 'GET') return send({ search: '?%=%FF&__proto__[a]=1' });

  for (const [body, headers] of samples(route, unreadable, Math.min(few, 20))) {
    await send({ body, headers });
  }
  if (!expectation.body) return;
  const valid = await validBody();
  const own =
    valid instanceof FormData ? [...valid.keys()] : Object.keys(valid);
  for (const spoil of samples(route, spoilers([...names.body, ...own]))) {
    await send({ body: spoiled(await validBody(), spoil) });
  }
  return leftTraces;
}
