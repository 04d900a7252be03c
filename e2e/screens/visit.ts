import * as en from '@mitaine/app/src/locales/en';
import * as fr from '@mitaine/app/src/locales/fr';
import type { Language } from '@mitaine/contract';
import { expect, type Page } from '@playwright/test';
import { fill, openTab, shown, type PhoneOptions } from '../harness';
import type { Stage } from '../harness/stage';
import { audit, installAxe } from './audit';

export interface Look {
  language: Language;
  width: 320 | 390;
  largeText: boolean;
}

/** One phone, walked through some screens. */
export type Scene = (visit: Visit, stage: Stage) => Promise<void>;

/** 60 characters, the most that a name may have. */
export const LONG_NAME =
  'Marie-Alexandrine Éléonore Tremblay-Beauchemin de La Rivière';

/** Drives a phone by the keys of its texts, so that a scene serves both languages. */
export class Visit {
  phone: Page;
  readonly faults: string[] = [];

  constructor(
    private readonly stage: Stage,
    readonly look: Look,
    private readonly picture?: (phone: Page, name: string) => Promise<void>,
  ) {}

  async play(scene: Scene) {
    await scene(this, this.stage);
    await this.phone.close();
  }

  async open({ as, settings, prepare, link }: PhoneOptions = {}) {
    const { language, width, largeText } = this.look;
    await as?.api('PATCH', '/me', { language });
    this.phone = await this.stage.openPhone({
      as,
      link,
      language,
      width,
      settings: { ...settings, largeText },
      prepare: phone => Promise.all([installAxe(phone), prepare?.(phone)]),
    });
  }

  /** The text of a key. What is no key, such as a child's name, stands for itself. */
  text(key: string): string {
    const texts = { fr, en }[this.look.language];
    return key.split('.').reduce((group, name) => group?.[name], texts) ?? key;
  }

  /** Presses in turn the buttons whose names start with these texts. */
  async tap(...keys: string[]) {
    for (const key of keys) await this.control('button', key).click();
  }

  control(role: Parameters<Page['getByRole']>[0], key: string) {
    const name = new RegExp(`^${this.pattern(key)}`);
    return this.phone.getByRole(role, { name }).last();
  }

  back() {
    return this.tap('common.back');
  }

  tab(key: string) {
    return openTab(this.phone, this.text(key));
  }

  async type(fields: Record<string, string>) {
    for (const [key, typed] of Object.entries(fields)) {
      await fill(this.phone, { [this.text(key)]: typed });
    }
  }

  /** Checks the screen and takes its picture, once it shows `key` or else has stopped loading. */
  async see(name: string, key?: string) {
    if (key) {
      await shown(this.phone, new RegExp(this.pattern(key)))
        .first()
        .waitFor();
    } else {
      await expect(this.spinners()).toHaveCount(0);
    }
    await this.record(name);
  }

  async seeLoading(name: string) {
    await this.spinners().first().waitFor();
    await this.record(name);
  }

  /** Opens a screen, sees it and comes back. */
  async peek(key: string, name: string, leaveBy = 'common.back') {
    await this.tap(key);
    await this.see(name);
    await this.tap(leaveBy);
  }

  private spinners() {
    return this.phone.locator(
      `[aria-label="${this.text('common.loading')}"]:visible`,
    );
  }

  private pattern(key: string) {
    return this.text(key)
      .split(/{{.*?}}/)
      .map(part =>
        part.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'),
      )
      .join('.*');
  }

  private async record(name: string) {
    // Text that is still fading in has no contrast yet.
    await this.phone.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          ({ effect, playState }) =>
            playState !== 'running' ||
            effect?.getTiming().iterations === Infinity,
        ),
    );
    await this.picture?.(this.phone, name);
    const faults = await audit(this.phone);
    this.faults.push(...faults.map(fault => `${name}: ${fault}`));
  }
}
