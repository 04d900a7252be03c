import { DAY, MINUTE, SECOND } from './time';

const KIB = 1024;
const MIB = 1024 * KIB;

/** Every size, count and duration that the app, the server and the watch must agree on. */
export const LIMITS = {
  bodyBytes: 64 * KIB,
  nameLength: 60,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  resetCodeDigits: 8,
  resetCodeLifeMs: 15 * MINUTE,
  tokenLifeMs: 90 * DAY,
  pushTokenLength: 1024,
  pushTokensPerSignIn: 10,

  photoBytes: 10 * MIB,
  photoPixels: 50_000_000,
  voiceBytes: 2 * MIB,
  voiceSeconds: 60,
  messageLength: 1000,
  messagesPerPage: 30,
  messagesPerPageMax: 200,

  membersPerFamily: 8,
  inviteLifeMs: 7 * DAY,
  activityMs: 30 * DAY,

  watchesPerFamily: 8,
  oldestChildYears: 17,
  pairingWindowMs: 10 * MINUTE,
  watchSecretMinLength: 32,

  alertLifeMs: 30 * DAY,
  lateAlertMs: 15 * MINUTE,
  sosRepeats: 5,
  sosRepeatEveryMs: 2 * MINUTE,
  sosWindowMs: 30 * MINUTE,
  practiceMs: DAY,
  unusedAppMs: 60 * DAY,
  followMinutes: 30,
  followEveryMs: 10 * SECOND,
  contactsPerWatch: 20,
  schedulesPerWatch: 20,
  daysOffPerWatch: 40,
  alarmsPerWatch: 10,
  alarmLabelLength: 30,
  findRingMs: MINUTE,

  callRingMs: 30 * SECOND,
  callCheckEveryMs: 10 * SECOND,
  callSilenceMs: 30 * SECOND,
  callWithoutServerMs: 45 * SECOND,
  sdpLength: 32 * KIB,

  frameIdLength: 64,
  framesUnanswered: 100,
  helloWithinMs: 10 * SECOND,
  commandAckWithinMs: 5 * MINUTE,

  zonesPerFamily: 10,
  zoneMinRadiusM: 100,
  zoneMaxRadiusM: 1000,
  arrivalsPerWatch: 10,
  arrivalLookBackMs: 60 * MINUTE,
  silentWatchMs: 30 * MINUTE,
  lowBatteryPercent: 15,
  rechargedAbovePercent: 30,

  usableAccuracyM: 200,
  fixAheadMs: 2 * MINUTE,
  freshFixMs: 10 * MINUTE,
  historyMs: 7 * DAY,
} as const;
