import { CAMILLE, SAM } from '@mitaine/dev/demo/family';
import { press } from '../../harness';
import type { Scene } from '../visit';

/** The Settings tab, and all that it opens. */
export const settings: Scene = async (visit, stage) => {
  await visit.open({ as: await stage.signIn(CAMILLE) });
  await visit.tab('tabs.settings');
  await visit.see('settings');
  await visit.peek('account.name', 'name');
  await visit.peek('auth.email', 'email');
  await visit.peek('auth.password', 'password');
  await visit.peek('account.phones.title', 'phones');
  await visit.peek('account.notifications.title', 'notifications');

  await visit.tap('Léa');
  await visit.see('child');
  await visit.tap('common.back', 'members.familyOf');
  await visit.see('members');
  await visit.peek(SAM.displayName, 'member');
  await visit.peek('members.invite', 'invite');
  await visit.peek('activity.title', 'activity');
  await visit.tap('readiness.title');
  await visit.see('readiness');
  await visit.tap('practice.start');
  await press(visit.phone, visit.text('practice.ask.confirm'));
  await visit.see('practice', 'practice.onlyATest');
  await visit.tap(
    'practice.confirm',
    'common.back',
    'common.back',
    'common.back',
  );
  await visit.peek('invitation.entry', 'invitation-link');

  await visit.peek('privacyInfo.title', 'privacy');
  await visit.peek('dataExport.title', 'export');
  await visit.peek('deleteAccount.title', 'delete-account');
  await visit.peek('about.support.title', 'support');
  await visit.peek('about.title', 'about');
  await visit.peek('settings.signOut.action', 'sign-out', 'common.cancel');
};
