import { Inject } from '@nestjs/common';
import { isEmail, isFQDN, isIP } from 'class-validator';
import {
  address,
  dataKeys,
  isLoopback,
  mailAddress,
  matching,
  turnUrls,
  wholeNumber,
} from './setting-readers';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const host = matching(
  'an IP address or a host name',
  text => isIP(text) || isFQDN(text, { require_tld: false }),
);

const READERS = {
  DATABASE_URL: matching('a postgres:// address', text =>
    /^postgres(ql)?:\/\/\S+$/.test(text),
  ),
  PUBLIC_URL: address(
    'an https:// address, or http:// on loopback',
    url =>
      url.protocol === 'https:' ||
      (url.protocol === 'http:' && isLoopback(url)),
  ),
  JWT_SECRET: matching('32 characters or more', text => text.length >= 32),
  DATA_KEYS: dataKeys,
  SMTP_URL: address('an smtp:// or smtps:// address', url =>
    /^smtps?:$/.test(url.protocol),
  ),
  MAIL_FROM: matching('a sender, such as Mitaine <hello@example.ca>', text =>
    isEmail(text, { allow_display_name: true, require_tld: false }),
  ),
  PUSH_RELAY_URL: address('an http:// or https:// address', url =>
    /^https?:$/.test(url.protocol),
  ),
  TURN_URLS: turnUrls,
  TURN_SECRET: matching("coturn's static-auth-secret", () => true),
  SUPPORT_EMAIL: mailAddress,
  SUPPORT_PHONE: matching('a number in E.164, such as +15145550100', text =>
    /^\+[1-9]\d{6,14}$/.test(text),
  ),
  PRIVACY_OFFICER_EMAIL: mailAddress,
  HOST: host,
  PORT: wholeNumber(65_535),
  METRICS_HOST: host,
  METRICS_PORT: wholeNumber(65_535),
  TRUST_PROXY: wholeNumber(10),
  IOS_BUNDLE_ID: matching('a bundle id, such as ca.mitaine.app', text =>
    /^[\w-]+(\.[\w-]+)+$/.test(text),
  ),
  LOG_LEVEL: matching(`one of ${LOG_LEVELS.join(', ')}`, text =>
    LOG_LEVELS.includes(text),
  ),
};

export type Settings = {
  [Name in keyof typeof READERS]: NonNullable<
    ReturnType<(typeof READERS)[Name]['read']>
  >;
};

const DEFAULTS: Partial<Record<keyof Settings, string>> = {
  HOST: '127.0.0.1',
  PORT: '3000',
  METRICS_HOST: '127.0.0.1',
  METRICS_PORT: '0',
  TRUST_PROXY: '0',
  IOS_BUNDLE_ID: 'ca.mitaine.app',
  LOG_LEVEL: 'info',
};

export const SETTINGS = Symbol('settings');
export const InjectSettings = () => Inject(SETTINGS);

type Environment = Record<string, string | undefined>;

/** Reads the named settings, or throws one error that names each bad one but never its value. */
export function readSomeSettings<Name extends keyof Settings>(
  environment: Environment,
  names: Name[],
): Pick<Settings, Name> {
  const problems: string[] = [];
  const entries = names.map(name => {
    const { read, expects } = READERS[name];
    const text = environment[name]?.trim() || DEFAULTS[name];
    const value = text === undefined ? undefined : read(text);
    if (value === undefined) {
      const fault = text === undefined ? 'missing' : 'malformed';
      problems.push(`${name} is ${fault}: it takes ${expects}.`);
    }
    return [name, value];
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return Object.fromEntries(entries) as Pick<Settings, Name>;
}

export const readSettings = (environment: Environment): Settings =>
  readSomeSettings(environment, Object.keys(READERS) as (keyof Settings)[]);
