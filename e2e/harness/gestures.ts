import type { Frame, FrameLocator, Locator, Page } from '@playwright/test';

/** A phone, the phone in the demo page's frame, or a part of either. */
export type Screen = Page | Frame | FrameLocator | Locator;

/** Text on the screen in front. Those under it in the stack stay mounted, but hidden. */
export const shown = (screen: Screen, text: string | RegExp) =>
  screen.getByText(text).filter({ visible: true });

export const press = (screen: Screen, name: string | RegExp) =>
  screen.getByRole('button', { name, exact: true }).click();

export const openTab = (screen: Screen, name: string) =>
  screen.getByRole('tab', { name }).click();

/** Types into each field, by its label. */
export async function fill(screen: Screen, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await screen
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(text);
  }
}
