import type { InviteDto } from '@mitaine/contract';
import type { Demo } from '@mitaine/dev/demo/start';
import { INVITATION_LINK } from '@mitaine/dev/mailbox';
import type { Family } from './families';

/** Invites an address for the first time, and answers the link in its mail. */
export async function invite(
  demo: Demo,
  { admin, path }: Pick<Family, 'admin' | 'path'>,
  email: string,
  details?: Partial<InviteDto>,
): Promise<string> {
  await admin.api('POST', `${path}/invites`, {
    email,
    role: 'member',
    relation: 'grandparent',
    language: 'en',
    ...details,
  } satisfies InviteDto);
  return demo.mailbox.untilMailed(email, INVITATION_LINK);
}
