import { CAMILLE } from '@mitaine/dev/demo/family';
import { invite, signal } from '../../harness';
import { LONG_NAME, type Scene } from '../visit';

/** Someone with no right accepts an invitation to the demo family, looks around, and is removed. */
export const readOnly: Scene = async (visit, stage) => {
  const [admin, guest] = await Promise.all([
    stage.signIn(CAMILLE),
    stage.signUp({ displayName: LONG_NAME }),
  ]);
  const path = `/families/${admin.user.memberships[0].familyId}`;
  const link = await invite(stage.demo, { admin, path }, guest.email);
  await visit.open({ as: guest, link });
  await visit.see('invitation', 'invitation.accept');
  await visit.tap('invitation.accept');

  await visit.see('home', 'home.hidden');
  await visit.tab('history.title');
  await visit.see('history');
  await visit.tab('messages.title');
  await visit.see('chats');
  await visit.tab('tabs.watch');
  await visit.see('watch');
  await visit.peek('zones.tile', 'zones');
  await visit.peek('contacts.title', 'contacts');
  await visit.peek('classMode.title', 'class-mode');
  await visit.peek('alarms.title', 'alarms');
  await visit.tap('members.title');
  await visit.see('members');

  await admin.api('DELETE', `${path}/members/${guest.user.id}`);
  await visit.see('removed', 'members.lost');
  await signal(visit.phone, 'link', link);
  await visit.see('invitation-used', 'invitation.invite_used.title');
};
