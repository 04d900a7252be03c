import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { newStock } from '../../test/fixtures';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';
import { Database } from '../database/database';
import { importWatches } from './import-watches';

const server = useServer();
const HEADER = 'imei,pairingCode,secret';
const row = stock => Object.values(stock).join(',');

async function load(...lines) {
  const folder = await mkdtemp(join(tmpdir(), 'stock-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'stock.csv'), lines.join('\n'));
  return importWatches(server.get(Database), join(folder, 'stock.csv'));
}

it('loads stock that can then connect, and skips it the second time', async () => {
  const stock = newStock();
  expect(await load(HEADER, row(stock))).toEqual({ added: 1, skipped: 0 });
  expect(await load(HEADER, row(stock))).toEqual({ added: 0, skipped: 1 });
  expect((await connectWatch(server, stock)).hello.type).toBe('ack');
});

it('reads a file as a spreadsheet saves it just as a clean one', async () => {
  const stock = newStock();
  await load(HEADER, row(stock));
  expect(
    await load(
      '\uFEFFLot 12, janvier;;;\r',
      '\r',
      '"Secret";"Note";"Pairing code";"IMEI"\r',
      ';;;\r',
      `"${stock.secret}";"a;b"; k7m2qx ;${stock.imei}\r`,
    ),
  ).toEqual({ added: 0, skipped: 1 });
});

it.each([
  [{ imei: '3.5E+14' }, /^Row 3: imei must be 15 digits/],
  [{ pairingCode: 'K7M' }, /^Row 3: pairingCode must be six/],
  [{ secret: 'short' }, /^Row 3: secret must be 32/],
  [{ pairingCode: 'OTHER1' }, /^Row 3: imei \d+ is already in stock/],
  [{ extra: 'cell' }, /^Row 3: it has more cells/],
])('refuses the whole file over %o', async (fault, message) => {
  const good = newStock();
  await expect(
    load(HEADER, row(good), row({ ...good, ...fault })),
  ).rejects.toThrow(message);
  expect(
    await server.sql('select from stock where imei = $1', [good.imei]),
  ).toEqual([]);
});

it('names a missing column', async () => {
  await expect(load('imei,secret')).rejects.toThrow('Missing: pairingCode.');
});
