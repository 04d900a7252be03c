import { randomUUID } from 'node:crypto';
import { SETTING_NAMES, type SettingName } from '@mitaine/contract';

// The id says which revision its ack settles, so no old state has to be kept to read an ack.

export const settingCommandId = (name: SettingName, settles: number) =>
  `${name}.${settles}.${randomUUID()}`;

export function readSettingCommandId(commandId: string) {
  const [, given, digits] = /^(\w+)\.(\d{1,9})\./.exec(commandId) ?? [];
  const name = SETTING_NAMES.find(known => known === given);
  return name && { name, revision: Number(digits) };
}
