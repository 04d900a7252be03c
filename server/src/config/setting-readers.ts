import { isEmail } from 'class-validator';

/** Turns a variable's text into its value, or undefined if it is not what `expects` says. */
export interface SettingReader<T> {
  expects: string;
  read: (text: string) => T | undefined;
}

export interface DataKey {
  id: string;
  bytes: Buffer;
}

export const isLoopback = (url: URL) =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname);

export const matching = (
  expects: string,
  accepts: (text: string) => boolean,
): SettingReader<string> => ({
  expects,
  read: text => (accepts(text) ? text : undefined),
});

export const address = (
  expects: string,
  accepts: (url: URL) => boolean,
): SettingReader<string> => ({
  expects,
  read: text =>
    URL.canParse(text) && accepts(new URL(text))
      ? text.replace(/\/$/, '')
      : undefined,
});

export const wholeNumber = (max: number): SettingReader<number> => ({
  expects: `a whole number from 0 to ${max}`,
  read: text =>
    /^\d+$/.test(text) && Number(text) <= max ? Number(text) : undefined,
});

export const mailAddress = matching('an e-mail address', text => isEmail(text));

const commaSeparated = (text: string) =>
  text.split(',').map(item => item.trim());

export const turnUrls: SettingReader<string[]> = {
  expects: 'turn:, turns: or stun: addresses, separated by commas',
  read(text) {
    const urls = commaSeparated(text);
    return urls.every(url => /^(turns?|stun):\S+$/.test(url))
      ? urls
      : undefined;
  },
};

export const dataKeys: SettingReader<[DataKey, ...DataKey[]]> = {
  expects: 'id:base64 pairs separated by commas, 32 bytes each, no id twice',
  read(text) {
    const keys = new Map<string, DataKey>();
    for (const pair of commaSeparated(text)) {
      const [, id, base64] =
        /^([\w.-]{1,32}):([\w+/-]{43})=?$/.exec(pair) ?? [];
      if (!id || !base64 || keys.has(id)) return undefined;
      keys.set(id, { id, bytes: Buffer.from(base64, 'base64') });
    }
    const [first, ...others] = keys.values();
    return first && [first, ...others];
  },
};
