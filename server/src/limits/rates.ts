import { DAY, HOUR, LIMITS, MINUTE } from '@mitaine/contract';

const GIB = 2 ** 30;

/** How often each thing may happen, for one subject, across all servers. */
export const RATES = {
  failedLoginsPerAccountAndAddress: { count: 10, perMs: 15 * MINUTE },
  failedLoginsPerAddress: { count: 100, perMs: 15 * MINUTE },
  wrongPasswordsPerAccount: { count: 10, perMs: 15 * MINUTE },
  confirmationMailsPerAccount: { count: 5, perMs: HOUR },
  signUpsPerAddress: { count: 60, perMs: HOUR },
  exportsPerAccount: { count: 10, perMs: HOUR },
  invitesPerFamily: { count: 20, perMs: DAY },
  resetCodesPerAccount: { count: 5, perMs: HOUR },
  practicesPerFamily: { count: 5, perMs: HOUR },
  wrongResetCodes: { count: 5, perMs: LIMITS.resetCodeLifeMs },
  wrongPairingCodesPerAccount: { count: 10, perMs: HOUR },
  wrongPairingCodesPerImei: { count: 20, perMs: HOUR },
  // These three stop only a runaway program from filling the database.
  writesPerSenderAndKind: { count: 100_000, perMs: DAY },
  uploadsPerSender: { count: 2000, perMs: DAY },
  mediaBytesPerSender: { count: GIB, perMs: 30 * DAY },
};

export type RateName = keyof typeof RATES;
