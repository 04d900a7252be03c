import { refusalOf } from '../../watch/outbox';
import { CHILD_KEYS } from '../family';
import { weekOfFixes } from '../week';
import type { SeedStep } from './context';

/** Each watch sends its last seven days as a backlog. */
export const sendWeek: SeedStep = async ({ watches }) => {
  const outcomes = await Promise.all(
    CHILD_KEYS.flatMap(child =>
      weekOfFixes(child, Date.now()).map(fix =>
        watches[child].link.send('position', fix),
      ),
    ),
  );
  const refusal = outcomes.map(refusalOf).find(Boolean);
  if (refusal) throw new Error(`A fix of the week was refused: ${refusal}.`);
};
