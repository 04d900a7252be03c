/// <reference lib="dom" />
import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

export const installAxe = (phone: Page) => phone.addInitScript(axe.source);

async function seriousViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
}

/** What axe-core does not look for. Runs in the page. */
function layoutFaults() {
  const TARGET = 44;
  const faults: string[] = [];
  const isShown = (element: Element) =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    }) && !element.closest('[data-map-drawn], dialog');

  const controls = [
    'button',
    'tab',
    'switch',
    'radio',
    'checkbox',
    'link',
    'slider',
  ].map(role => `[role=${role}]:not([aria-disabled=true])`);
  for (const control of document.querySelectorAll<HTMLElement>(
    controls.join(),
  )) {
    const { offsetWidth, offsetHeight, ariaLabel, textContent } = control;
    if (isShown(control) && Math.min(offsetWidth, offsetHeight) < TARGET)
      faults.push(`small target: ${ariaLabel ?? textContent}`);
  }

  for (const field of document.querySelectorAll('input[inputmode=numeric]')) {
    if (isShown(field) && field.scrollWidth > field.clientWidth)
      faults.push(`hidden digits: ${field.ariaLabel}`);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    // Either half of an email address may be longer than a line.
    if (
      !text.parentElement ||
      !isShown(text.parentElement) ||
      text.data.includes('@')
    )
      continue;
    for (const { 0: word, index } of text.data.matchAll(
      /\p{L}+|\d\d:\d\d|\d+/gu,
    )) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) faults.push(`broken word: ${word}`);
    }
  }
  return faults;
}

/** What is seriously wrong with the screen as it now shows. */
export async function audit(phone: Page): Promise<string[]> {
  const found = await Promise.all([
    phone.evaluate(layoutFaults),
    phone.evaluate(seriousViolations),
  ]);
  return [...new Set(found.flat())];
}
