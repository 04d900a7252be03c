import { beforeAll, expect, it } from 'vitest';
import { PASSWORD } from '../../../test/fixtures';
import { fullFamily } from '../../../test/full-family';
import { ok } from '../../../test/http-client';
import {
  IMPERSONAL_TABLES,
  rowsMentioning,
  storedRows,
} from '../../../test/stored-rows';
import { useServer } from '../../../test/test-server';

const server = useServer();

const ofUser = ({ id, email, displayName }) => [id, email, displayName];
const ofChild = ({ watch, words }) => [
  watch.id,
  watch.childName,
  words.adminToChild,
  words.relativeToChild,
];

const threadIds = async (column, id) =>
  (await server.sql(`select id from threads where ${column} = $1`, [id])).map(
    thread => thread.id,
  );

const ofFamily = async family => [
  family.id,
  family.watch.imei,
  String(family.place.lat),
  family.words.relativeToFamily,
  ...ofChild(family),
  ...ofUser(family.admin),
  ...(await threadIds('family_id', family.id)),
];

/** But for the factory's row, which is checked to hold no more than that it was once paired. */
async function leftOf(texts) {
  await server.settle();
  const { stock = [], ...left } = rowsMentioning(
    await storedRows(server),
    texts,
  );
  for (const { imei, pairing_code_hash, secret_hash, ...rest } of stock) {
    expect(rest).toEqual({ ever_paired: true, pairing_opened_at: null });
  }
  return left;
}

const deleteAccount = user =>
  ok(user.delete('/me', { password: PASSWORD }, { 'idempotency-key': 'last' }));

let neighbours;
beforeAll(async () => {
  neighbours = await fullFamily(server);
});

async function tablesWithout(family) {
  const stored = await storedRows(server);
  const used = rowsMentioning(stored, await ofFamily(family));
  return Object.keys(stored).filter(
    table => !used[table] && !IMPERSONAL_TABLES[table],
  );
}

it('has a row from fullFamily in every table not declared impersonal', async () => {
  expect(await tablesWithout(neighbours)).toEqual([]);
});

it('keeps nothing of a child whose watch is unpaired', async () => {
  const family = await fullFamily(server);
  const { admin, watch } = family;
  const texts = [
    ...ofChild(family),
    watch.imei,
    ...(await threadIds('watch_id', watch.id)),
  ];

  await ok(admin.delete(watch.path, undefined, { 'idempotency-key': 'bye' }));

  expect(await leftOf(texts)).toEqual({});
});

it('keeps nothing of a member who deletes their account', async () => {
  const { relative, words, link } = await fullFamily(server);
  await link.close();

  await deleteAccount(relative);

  expect(
    await leftOf([
      ...ofUser(relative),
      relative.number,
      words.relativeToChild,
      words.relativeToFamily,
    ]),
  ).toEqual({});
});

it('keeps nothing of a sole admin, their family or their child', async () => {
  const family = await fullFamily(server);
  const texts = await ofFamily(family);

  await deleteAccount(family.admin);

  expect(await leftOf(texts)).toEqual({});
});

it('meanwhile took nothing from another family', async () => {
  // The adapter empties this one by itself.
  const emptied = (await tablesWithout(neighbours)).filter(
    table => table !== 'socket_io_attachments',
  );
  expect(emptied).toEqual([]);
});
