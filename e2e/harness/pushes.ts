import type { PushData } from '@mitaine/contract';
import type { Demo } from '@mitaine/dev/demo/start';
import {
  FRAMED_PHONE_PATH,
  PUSH_TOKEN_KEY,
} from '@mitaine/dev/preview/phone/protocol';
import type { SentPush } from '@mitaine/dev/push/fake-gateway';
import { expect, type Page } from '@playwright/test';
import { signal } from './phone';

/** What the server has pushed to this phone so far, oldest first. */
export async function pushesOn(demo: Demo, phone: Page): Promise<SentPush[]> {
  const token = await phone.evaluate<string>(
    `localStorage.getItem('${PUSH_TOKEN_KEY}')`,
  );
  return demo.pushGateway.sent.filter(push => push.token === token);
}

/** The phone's newest push of this type, once it has one. */
export async function pushOfType(demo: Demo, phone: Page, type: string) {
  const find = async () =>
    (await pushesOn(demo, phone)).findLast(push => push.data.type === type);
  await expect.poll(find).toBeDefined();
  return (await find()) as SentPush;
}

export const tapPush = (phone: Page, { data }: { data: PushData }) =>
  signal(phone, 'push', { data, tapped: true });

/** Starts the app anew, by a tap on this push. */
export async function launchByPush(phone: Page, { data }: { data: PushData }) {
  const query = new URLSearchParams({ push: JSON.stringify(data) });
  await phone.goto(`${FRAMED_PHONE_PATH}?${query.toString()}`);
}
