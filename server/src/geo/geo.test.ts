import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { displaced } from '@mitaine/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signUp } from '../../test/fixtures';
import { useServer } from '../../test/test-server';
import { zipOf } from '../../test/zip';
import { importAddresses } from '../admin/import-addresses';
import { Database } from '../database/database';

const server = useServer();
const MONTREAL = '45.5318,-73.5848';
const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE';
const STREETS = `${HEADER}
-73.7490,45.5708,3003,Boulevard Le Carrefour,,Laval,Chomedey,QC,
-73.5890,45.5276,505,Avenue Laurier Est,,Montréal,,QC,H2J 1E9
-73.5950,45.5210,505,AV LAURIER O,,MONTRÉAL,,Quebec,
-71.2200,46.8000,505,Avenue Laurier Est,,Québec,,QC,
-73.5800,45.5200,4400,Rue Saint-Denis,,Montréal,,QC,
-73.6200,45.5400,7400,Rue Saint-Denis,,Montréal,,QC,
-73.7200,45.5600,12A,Rue de l'Église,,Laval,Fabreville,QC,
-73.7000,45.6000,12A,Rue de l'Église,,Laval,Vimont,QC,
-73.7600,45.5287,224,100e Avenue,,Laval,,QC,
-63.5753,44.6489,1841,Argyle ST,,HALIFAX,,NS,B3J3Y8
-63.5900,44.6570,60 1/2,North ST,,HALIFAX,,NS,
-52.7000,47.5600,9,O'Leary AVE,,ST. JOHN'S,,NL,`;

let folder;
let user;

async function save(name, content) {
  const path = join(folder, name);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  return path;
}
const load = async (name, content) =>
  importAddresses(server.get(Database), await save(name, content));
const search = (q, near = MONTREAL) =>
  user.get(`/geo/search?${new URLSearchParams({ q, near })}`);
const labels = async (...query) =>
  (await search(...query)).body.map(({ label }) => label);
const around = async ({ lat, lng }) =>
  (await user.get(`/geo/reverse?at=${lat},${lng}`)).body;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'addresses-'));
  user = await signUp(server);
  await load('streets.csv.gz', gzipSync(STREETS));
});
afterAll(() => rm(folder, { recursive: true }));

describe('search', () => {
  const carrefour = '3003, boulevard Le Carrefour, Laval, QC';
  const saintDenis = '4400, rue Saint-Denis, Montréal, QC';
  const argyle = '1841 Argyle Street, Halifax, NS';

  it.each([
    ['3003 le carrefour laval', carrefour],
    ['3003, BOUL. CARREFOUR, Laval, QC, Canada', carrefour],
    ['3003 le carref', carrefour],
    ['3003 carefour laval', carrefour],
    ['3003 boulevrad le carrefour', carrefour],
    ['3003 rue le carrefour', carrefour],
    ['4400 st-denis montreal', saintDenis],
    ['4400 St Denis Street', saintDenis],
    ['2-4400 saint denis', saintDenis],
    ['4400 st', saintDenis],
    ['505 laurier o', '505, avenue Laurier Ouest, Montréal, QC'],
    ['505 laurier oue', '505, avenue Laurier Ouest, Montréal, QC'],
    ['505 laurier e, app. 3', '505, avenue Laurier Est, Montréal, QC'],
    ['505 laurier est quebec', '505, avenue Laurier Est, Québec, QC'],
    ['12a de l’eglise vimont', "12A, rue de l'Église, Laval, QC"],
    ['224 100e av', '224, 100e Avenue, Laval, QC'],
    ['100ieme avenue laval', '100e Avenue, Laval, QC'],
    ['1841 argyle stre', argyle],
    ['1841 Argyle St, Halifax, NS B3J 3Y8', argyle],
    ['1841 b3j3y8', argyle],
    ['north st halifax', 'North Street, Halifax, NS'],
    ['60½ north st', '60 1/2 North Street, Halifax, NS'],
    ['9 oleary st johns', "9 O'Leary Avenue, St. John's, NL"],
    ['h2j 1e9', 'H2J 1E9, Montréal'],
    ['trois rivieres', 'Trois-Rivières, QC'],
    ['toronto', 'Toronto, ON'],
    ['vancover', 'Vancouver, BC'],
    ['st-jerome', 'Saint-Jérôme, QC'],
  ])('finds "%s"', async (typed, label) => {
    expect((await labels(typed))[0]).toBe(label);
  });

  it('puts what is near the child first', async () => {
    expect((await labels('505 laurier est', '46.81,-71.21'))[0]).toContain(
      'Québec',
    );
    expect((await labels('windsor', '44.6,-63.6'))[0]).toBe('Windsor, NS');
  });

  it('names the district where an address occurs in two', async () => {
    expect((await labels('12a eglise')).sort()).toEqual([
      "12A, rue de l'Église, Fabreville, Laval, QC",
      "12A, rue de l'Église, Vimont, Laval, QC",
    ]);
  });

  it('answers an unknown number with its street, at the nearest number', async () => {
    expect((await search('7300 saint-denis')).body[0]).toEqual({
      label: 'Rue Saint-Denis, Montréal, QC',
      kind: 'street',
      lat: 45.54,
      lng: -73.62,
    });
  });

  it('knows postal areas that no import covers', async () => {
    for (const code of ['V6B 4Y8', 'K0C']) {
      expect((await search(code)).body).toMatchObject([{ kind: 'postal' }]);
    }
  });

  it('takes any query as text', async () => {
    const piece = fc.constantFrom(
      ...`' " \\ & | ! : * ( ) % _ <-> 5 5e de st rue h2j laurier 𝔸 é`.split(
        ' ',
      ),
      ' ',
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: piece }), async q => {
        expect((await search(q)).status).toBe(q.trim() ? 200 : 400);
      }),
    );
    expect((await search('laval', '')).status).toBe(200);
    expect((await search('laval', '95,0')).body.fields).toEqual({
      near: 'out_of_range',
    });
  });
});

it('names a street only for a point that is on it', async () => {
  const door = { lat: 45.5276, lng: -73.589 };
  expect(await around(displaced(door, 30, 30))).toEqual({
    address: '505, avenue Laurier Est',
    locality: 'Montréal',
  });
  expect(await around(displaced(door, 0, 300))).toEqual({
    address: null,
    locality: 'Le Plateau-Mont-Royal',
  });
  expect((await around({ lat: 90, lng: 0 })).code).toBe('not_found');
});

describe('importing', () => {
  it('can be run again, also from a file saved by a spreadsheet', async () => {
    const saved = `Adresses\n\n${STREETS.toLowerCase()
      .replaceAll(',', ';')
      .replace(/(\d)\./g, '$1,')}`;
    expect(await load('again.csv', saved)).toMatchObject({
      added: 0,
      known: 12,
    });
  });

  it('counts the rows that it cannot use', async () => {
    const rows = [
      ',,1,Rue A',
      '45.5,-73.5,1,Rue A',
      '-73.5,45.5,,Rue A',
      '-73.5,45.5,1,Rue A',
    ];
    expect(await load('gaps.csv', [HEADER, ...rows].join('\n'))).toEqual({
      added: 1,
      known: 0,
      withoutCoordinates: 1,
      outsideCanada: 1,
      withoutAddress: 1,
    });
  });

  const good = `${HEADER}\n-73.5,45.5,1,Rue Jamais,,Laval`;
  it.each([
    [`${good}\n-73.5,north,2,Rue B`, /bad.csv: Row 3: LAT must be in degrees/],
    [
      Buffer.from(`${good}\n-73.5,45.5,2,Côte`, 'latin1'),
      /Row 3: its text is not UTF-8/,
    ],
    [gzipSync(good).subarray(0, 60), /unexpected end of file/],
    ['LON,LAT,STREET', /Missing: NUMBER/],
    [HEADER, /no usable address/],
  ])(
    'refuses bad file %#, and keeps the old addresses',
    async (content, message) => {
      await expect(load('bad.csv', content)).rejects.toThrow(message);
      expect(await labels('1 rue jamais')).toEqual([]);
      expect(await labels('1841 argyle')).toHaveLength(1);
    },
  );

  const addresses = (...rows) =>
    [
      '\uFEFFLOC_GUID,APT_NO_LABEL,CIVIC_NO,CIVIC_NO_SUFFIX,OFFICIAL_STREET_NAME,OFFICIAL_STREET_TYPE,OFFICIAL_STREET_DIR,PROV_CODE,CSD_ENG_NAME,MAIL_MUN_NAME,BG_X',
      ...rows,
    ].join('\r\n');

  it("reads the National Address Register's zip of 2026", async () => {
    const locations =
      '\uFEFFLOC_GUID,BG_LATITUDE,BG_LONGITUDE,BF_REPPOINT_LATITUDE,BF_REPPOINT_LONGITUDE\n';
    const zip = zipOf({
      'Addresses/Address_24_part_1.csv': addresses(
        'a,1,70,,de la Côte-de-Liesse,CH,O,24,Dorval,DORVAL,7600000',
        'a,2,70,,de la Côte-de-Liesse,CH,O,24,Dorval,DORVAL,7600000',
        'b,,8,A,5e,AV,,24,Dorval,DORVAL,',
        'c,,9,,5e,AV,,24,Dorval,DORVAL,',
      ),
      'Locations/Location_24_part_1.csv': `${locations}b,45.1,,45.44,-73.75\nc,,,,`,
      'Locations/Location_24_part_2.csv': `${locations}a,45.46,-73.72,45.4,-73.7`,
    });
    expect(await load('202606.zip', zip)).toMatchObject({
      added: 2,
      known: 1,
      withoutCoordinates: 1,
    });
    expect((await search('70 cote de liesse')).body).toMatchObject([
      {
        label: '70, chemin de la Côte-de-Liesse Ouest, Dorval, QC',
        lat: 45.46,
      },
    ]);
    expect((await search('8a 5e avenue')).body).toMatchObject([
      { label: '8A, 5e Avenue, Dorval, QC', lat: 45.44, lng: -73.75 },
    ]);
  });

  it('reads its folder of 2025', async () => {
    await save(
      'nar/Addresses/Address_12.csv',
      addresses('a,,43,,Pine,DR,E,12,Halifax,DARTMOUTH,'),
    );
    await save(
      'nar/Locations/Location_12.csv',
      'LOC_GUID,BG_LATITUDE,BG_LONGITUDE\na,44.67,-63.57',
    );
    await importAddresses(server.get(Database), join(folder, 'nar'));
    expect(await labels('43 pine dartmouth')).toEqual([
      '43 Pine Drive East, Halifax, NS',
    ]);
  });
});
