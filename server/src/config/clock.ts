/** The server reads the time only here, so that tests can hand in another. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const later = (time: Date, ms: number) => new Date(time.getTime() + ms);
