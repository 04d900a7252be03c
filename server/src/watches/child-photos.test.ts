import sharp from 'sharp';
import { expect, it } from 'vitest';
import { newFamily, portraitForm } from '../../test/fixtures';
import { useServer } from '../../test/test-server';

const server = useServer();
const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

const upload = ({ admin, watch }, bytes) =>
  admin.put(`${watch.path}/photo`, portraitForm(bytes));

it('stores a photo encrypted, and serves it upright without its EXIF', async () => {
  const family = await newFamily(server);
  const sideways = picture(200, 100).withMetadata({ orientation: 6 });
  const { body } = await upload(family, await sideways.jpeg().toBuffer());

  const served = (await family.admin.get(body.photoUrl)).body;
  const { width, height, exif } = await sharp(served).metadata();
  expect([width, height, exif]).toEqual([100, 200, undefined]);
  const [{ content }] = await server.sql('select content from child_photos');
  expect(content.includes(served.subarray(0, 16))).toBe(false);

  await family.admin.delete(`${family.watch.path}/photo`);
  expect((await family.admin.get(body.photoUrl)).status).toBe(404);
});

it('judges an upload by its content', async () => {
  const family = await newFamily(server);
  const refusal = async bytes => (await upload(family, bytes)).body.code;
  const whole = await picture(800, 800).jpeg().toBuffer();

  expect(await refusal('')).toBe('not_a_photo');
  expect(await refusal('<svg width="1" height="1"/>')).toBe('not_a_photo');
  expect(await refusal(whole.subarray(0, 900))).toBe('not_a_photo');
  expect(await refusal(Buffer.alloc(10 * 1024 * 1024 + 1))).toBe('too_large');
  expect(await refusal(await picture(8000, 6400).jpeg().toBuffer())).toBe(
    'too_large',
  );
});
