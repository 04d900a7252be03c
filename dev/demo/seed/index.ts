import { confirmAddresses } from './confirm-addresses';
import type { SeedStep, Stage } from './context';
import { converse } from './converse';
import { drawZones } from './draw-zones';
import { expectArrivals } from './expect-arrivals';
import { foundFamily } from './found-family';
import { inviteRelatives } from './invite-relatives';
import { loadAddresses } from './load-addresses';
import { readAlerts } from './read-alerts';
import { sendWeek } from './send-week';
import { setUpWatches } from './set-up-watches';

const STEPS: SeedStep[] = [
  converse,
  setUpWatches,
  confirmAddresses,
  loadAddresses,
  // Whatever the week's fixes are judged against goes before them.
  drawZones,
  sendWeek,
  readAlerts,
  expectArrivals,
];

/** Makes the demo family, through the server's own routes and watch link. */
export async function seedDemo(stage: Stage): Promise<void> {
  const context = await inviteRelatives(await foundFamily(stage));
  for (const step of STEPS) await step(context);
}
