import type { CallOutcome } from '../../services/calls/view';

type NextStep = 'redial' | 'write' | 'settings';

/** What the screen offers after each outcome. */
export const NEXT_STEPS: Record<CallOutcome, NextStep[]> = {
  ended: [],
  elsewhere: [],
  notAllowed: [],
  unavailable: ['redial', 'write'],
  declined: ['redial', 'write'],
  busy: ['redial', 'write'],
  lost: ['redial', 'write'],
  offline: ['redial', 'write'],
  failed: ['redial', 'write'],
  inClass: ['write'],
  microphone: ['redial', 'settings'],
};

/** These need no explanation, so they leave the screen by themselves. */
export const leavesByItself = (outcome: CallOutcome | null | undefined) =>
  outcome === 'ended' || outcome === 'elsewhere';
