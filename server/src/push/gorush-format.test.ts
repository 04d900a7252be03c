import { PUSH_TONES } from '@mitaine/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gorushNotification } from './gorush-format';

const now = new Date('2027-01-07T12:00:00Z');
const data = { type: 'sos', familyId: 'family' };
const common = {
  notif_id: 'id',
  tokens: ['token'],
  title: 'SOS',
  message: 'Léa',
  priority: 'high',
};

const format = (phone, fields = {}) =>
  gorushNotification(
    {
      id: 'id',
      title: 'SOS',
      message: 'Léa',
      data,
      tone: 'sos',
      collapseKey: 'key',
      expiresAt: now.getTime() + 30_000,
      phone: { token: 'token', ...phone },
      ...fields,
    },
    'high',
    { bundleId: 'ca.mitaine.app', now },
  );

test('an SOS to an iPhone is time-sensitive', () => {
  expect(format({ platform: 'ios' })).toEqual({
    ...common,
    data: { body: data },
    platform: 1,
    topic: 'ca.mitaine.app',
    push_type: 'alert',
    interruption_level: 'time-sensitive',
    sound: 'sos.wav',
    collapse_id: 'key',
    expiration: now.getTime() / 1000 + 30,
  });
});

test('an SOS to Android names its channel, and no topic', () => {
  expect(format({ platform: 'android' })).toEqual({
    ...common,
    data: { body: data, tag: 'key' },
    platform: 2,
    android: {
      priority: 'high',
      ttl: '30s',
      notification: { channel_id: 'sos', tag: 'key', sound: 'sos.wav' },
    },
  });
});

test('only an SOS is critical on an iPhone that allows it', () => {
  const phone = { platform: 'ios', ringsWhenSilenced: true };
  const isCritical = tone =>
    format(phone, { tone }).interruption_level === 'critical';
  expect(PUSH_TONES.filter(isCritical)).toEqual(['sos']);
  expect(format(phone).sound).toEqual({
    critical: 1,
    name: 'sos.wav',
    volume: 1,
  });
  expect(format(phone, { tone: 'silent' }).sound).toBeUndefined();
});

test('a collapse id fits in 64 bytes, and keeps keys apart', () => {
  const idOf = collapseKey =>
    format({ platform: 'ios' }, { collapseKey }).collapse_id;
  const keys = fc.string({
    unit: 'grapheme',
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(keys, key => {
      expect(Buffer.byteLength(idOf(key))).toBeLessThanOrEqual(64);
      expect(idOf(`${key}1`)).not.toBe(idOf(`${key}2`));
    }),
  );
});
