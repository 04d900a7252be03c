import type { SeedStep } from './context';

const CONFIRMATION_LINK = /\/confirm\/\S+/;

/** The caregiver's stays unconfirmed, to show how that looks. */
export const confirmAddresses: SeedStep = async ({
  admin,
  grandparent,
  mailbox,
  serverUrl,
}) => {
  for (const { email } of [admin, grandparent.user]) {
    const path = await mailbox.untilMailed(email, CONFIRMATION_LINK);
    const { ok } = await fetch(`${serverUrl}${path}`);
    if (!ok) throw new Error(`${email} could not be confirmed.`);
  }
};
