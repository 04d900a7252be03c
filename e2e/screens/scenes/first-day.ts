import { LIMITS, MINUTE } from '@mitaine/contract';
import { ago, expect, newcomer, sendFix, shown } from '../../harness';
import { LONG_NAME, type Scene } from '../visit';

const signUp: Scene = async visit => {
  const { email, password } = newcomer();
  await visit.see('welcome', 'auth.welcome.start');
  await visit.tap('auth.welcome.start');
  await visit.see('sign-in');
  await visit.type({ 'auth.email': email, 'auth.password': password });
  await visit.tap('auth.signIn.submit');
  await visit.see('sign-in-refused', 'errors.wrong_credentials');

  await visit.tap('auth.signIn.forgot');
  await visit.see('reset-address');
  await visit.tap('auth.reset.send');
  await visit.see('reset-code', 'auth.reset.codeTitle');
  await visit.type({ 'auth.reset.code': '1'.repeat(LIMITS.resetCodeDigits) });
  await visit.tap('common.continue');
  await visit.see('reset-password', 'auth.reset.passwordTitle');
  await visit.tap('common.back', 'common.back', 'common.back');

  await visit.tap('auth.signUp.title', 'auth.signUp.submit');
  await visit.see('sign-up-errors', 'fields.required');
  await visit.type({
    'auth.signUp.name': LONG_NAME,
    'auth.email': email,
    'auth.password': password,
  });
  await visit.tap('auth.signUp.submit');
};

const emptyScreens: Scene = async visit => {
  await visit.see('home-waiting', 'setUp.title');
  await visit.peek('alerts.title', 'alerts-empty');
  await visit.tab('history.title');
  await visit.see('history-empty', 'history.empty');
  await visit.tab('messages.title');
  await visit.see('chats-empty');
  await visit.peek(LONG_NAME, 'thread-empty');
  await visit.tab('tabs.watch');
  await visit.see('watch-empty');
  await visit.tap('zones.tile');
  await visit.see('zones-empty');
  await visit.tap('zones.add');
  const radius = visit.control('slider', 'zones.editor.radius');
  await radius.press('End');
  await radius.press('ArrowLeft');
  await expect(radius).toHaveAttribute('aria-valuenow', '975');
  await visit.tap('common.save');
  await visit.see('zone-errors', 'fields.required');
  await visit.tap('common.back', 'common.leave.confirm', 'common.back');
  await visit.peek('contacts.title', 'contacts-empty');
  await visit.peek('classMode.title', 'class-mode-empty');
  await visit.peek('alarms.title', 'alarms-empty');
  await visit.peek('arrivals.title', 'arrivals-empty');
  await visit.tap('members.title');
  await visit.see('members-alone');
  await visit.tap('members.invite');
  await visit.type({ 'auth.email': newcomer().email });
  await visit.control('radio', 'members.relations.parent').click();
  await visit.tap('members.form.send');
  await visit.peek('parent-', 'invitation-pending', 'common.close');
  await visit.back();
  await visit.tab('tabs.settings');
  await visit.see('settings-unconfirmed');
};

/** A new parent and a child, each with the longest name: the way in, then every empty state. */
export const firstDay: Scene = async (visit, stage) => {
  const [watch] = await Promise.all([stage.newWatch(), visit.open()]);
  await signUp(visit, stage);

  await visit.see('pair-scan', 'pairing.scan.intro');
  await visit.peek('pairing.help.title', 'pair-help', 'common.close');
  await visit.tap('pairing.scan.typeInstead');
  await visit.type({
    'pairing.manual.imei': watch.identity.imei,
    'pairing.manual.code': watch.identity.pairingCode,
  });
  await visit.see('pair-by-hand');
  await visit.tap('common.continue');
  await visit.type({
    'pairing.child.name': LONG_NAME,
    'pairing.child.birthYear': String(new Date().getFullYear() - 8),
  });
  await visit.see('pair-child');
  await visit.tap('common.continue');
  await visit.see('pair-consent', 'pairing.consent.agree');
  await visit.control('checkbox', 'pairing.consent.agree').click();
  await visit.tap('pairing.consent.submit');

  await emptyScreens(visit, stage);

  await visit.tab('tabs.map');
  await sendFix(watch, { recordedAt: ago(40 * MINUTE), battery: 12 });
  await visit.see('home-stale', 'home.stale');

  await visit.tab('tabs.settings');
  await shown(visit.phone, visit.text('childProfile.detail')).click();
  await visit.tap('unpair.row');
  await visit.control('textbox', 'unpair.typeName').fill(LONG_NAME);
  await visit.see('unpair');
  await visit.tap('unpair.confirm');
  await visit.tab('tabs.map');
  await visit.see('home-no-watch', 'watch.none.title');
};
