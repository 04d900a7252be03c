import type {
  Access,
  PairWatchDto,
  SignInDto,
  SignUpDto,
} from '@mitaine/contract';
import { Cleanup } from '@mitaine/dev/cleanup';
import type { Demo } from '@mitaine/dev/demo/start';
import { FRAMED_PHONE_PATH } from '@mitaine/dev/preview/phone/protocol';
import type { SimulatedWatch } from '@mitaine/dev/watch/simulated-watch';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import { signIn, signUp } from './accounts';
import { pair, type Family } from './families';
import { invite } from './invitations';
import { phoneContext, type PhoneOptions } from './phone';

/** The people, watches and phones of one test, on a demo that tests share. */
export class Stage {
  /** What any page threw and did not catch. */
  readonly crashes: Error[] = [];
  private readonly cleanup = new Cleanup();

  constructor(
    readonly demo: Demo,
    private readonly browser: Browser,
  ) {}

  signUp(details?: Partial<SignUpDto>) {
    return signUp(this.demo, details);
  }

  signIn(login: SignInDto) {
    return signIn(this.demo, login);
  }

  /** An unpaired watch. Unless it `reports`, it sends no fix but those asked of it. */
  async newWatch({ reports = false } = {}) {
    const watch = this.cleanup.own(await this.demo.addWatch());
    if (!reports) watch.features.tracking.beginReplay();
    return watch;
  }

  /** An admin and one paired watch, made through the server's own routes. */
  async newFamily(
    details: {
      admin?: Partial<SignUpDto>;
      child?: Partial<PairWatchDto>;
      reports?: boolean;
    } = {},
  ) {
    const [admin, watch] = await Promise.all([
      this.signUp(details.admin),
      this.newWatch(details),
    ]);
    return pair(admin, watch, details.child);
  }

  /** A new account that has joined by invitation, with no right but those in `access`. */
  async addMember(
    family: Family,
    access: Partial<Access> = {},
    profile: Partial<SignUpDto> = {},
  ) {
    const member = await this.signUp({ displayName: 'Mamie', ...profile });
    const token = await invite(this.demo, family, member.email, access);
    await member.api('POST', '/invites/accept', { token });
    return member;
  }

  async openPhone(options: PhoneOptions = {}) {
    const { link, prepare } = options;
    return this.open(
      FRAMED_PHONE_PATH + (link ? `?link=${encodeURIComponent(link)}` : ''),
      await phoneContext(this.demo.url, options),
      prepare,
    );
  }

  /** The whole page of `npm run dev`: a phone beside the watches and the mailbox. */
  async openDemoPage(
    options: Pick<
      PhoneOptions,
      'as' | 'language' | 'timeZone' | 'settings'
    > = {},
  ) {
    const page = await this.open('/', {
      ...(await phoneContext(this.demo.url, options)),
      viewport: { width: 1440, height: 904 },
      isMobile: false,
    });
    return {
      page,
      phone: page.getByTitle('Phone', { exact: true }).contentFrame(),
      mailbox: page.getByRole('region', { name: 'Mailbox' }),
      tray: page.getByRole('region', { name: 'Push tray' }),
      cardOf: (watch: SimulatedWatch) =>
        page.getByRole('region').filter({ hasText: watch.identity.imei }),
    };
  }

  close() {
    return this.cleanup.run();
  }

  private async open(
    path: string,
    options: BrowserContextOptions,
    prepare?: PhoneOptions['prepare'],
  ) {
    const context = this.cleanup.own(await this.browser.newContext(options));
    this.cleanup.add(() => context.unrouteAll({ behavior: 'ignoreErrors' }));
    context.setDefaultTimeout(20_000);
    context.on('weberror', thrown => this.crashes.push(thrown.error()));
    const page = await context.newPage();
    await prepare?.(page);
    await page.goto(path);
    return page;
  }
}
