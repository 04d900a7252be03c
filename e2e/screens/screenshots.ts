/// <reference lib="dom" />
import type { Page } from '@playwright/test';
import { expect, screenshot, test } from '../harness';
import * as scenes from './scenes';
import { Visit, type Look } from './visit';

const MOST_PICTURES = 5;
/** A screenful past any page's end, where its main action is. */
const THE_END = 1000;

/** Scrolls what is in front to its nth screenful, and says whether that showed more. Runs in the page. */
function turnTo(screenful: number) {
  const WORTH_A_PICTURE = 30;
  const moves = [...document.querySelectorAll('div')]
    .filter(box => /auto|scroll/.test(getComputedStyle(box).overflowY))
    .filter(box => {
      const { x, y, width, height } = box.getBoundingClientRect();
      return box.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      );
    })
    .map(box => {
      const from = box.scrollTop;
      box.scrollTop = screenful * box.clientHeight * 0.85;
      return box.scrollTop - from;
    });
  return moves.some(move => move > WORTH_A_PICTURE);
}

async function pictureWhole(phone: Page, path: string) {
  await phone.evaluate(turnTo, 0);
  await screenshot(phone, path);
  for (let taken = 1; taken < MOST_PICTURES; taken++) {
    const screenful = taken === MOST_PICTURES - 1 ? THE_END : taken;
    if (!(await phone.evaluate(turnTo, screenful))) break;
    await screenshot(phone, `${path}~${taken + 1}`);
  }
  await phone.evaluate(turnTo, 0);
}

test.use({ seed: true });

for (const [title, scene] of Object.entries(scenes)) {
  test(title, async ({ stage }, { project }) => {
    const visit = new Visit(stage, project.metadata as Look, (phone, name) =>
      pictureWhole(phone, `${project.name}/${title}/${name}`),
    );
    await visit
      .play(scene)
      .finally(() => expect.soft(visit.faults).toEqual([]));
  });
}
