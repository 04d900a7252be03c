import { PLACES } from '@mitaine/dev/plateau/places';
import { allowCalls, invite, sendFix } from '../../harness';
import { LONG_NAME, type Scene } from '../visit';

/** An SOS, calls and a new member, with the longest names, on a phone that refuses notifications. */
export const emergency: Scene = async (visit, stage) => {
  const family = await stage.newFamily({ child: { childName: LONG_NAME } });
  const { admin, watch } = family;
  const { calls, sos } = watch.features;
  await Promise.all([allowCalls(family), sendFix(watch, { battery: 64 })]);
  const { lat, lng } = PLACES.home;
  const zone = { name: 'Maison', lat, lng, radiusM: 200 };
  await admin.api('POST', `${family.path}/zones`, zone);
  await visit.open({ as: admin, settings: { notificationsAllowed: false } });
  await visit.see('home-no-notifications', 'push.denied.title');

  sos.act({ type: 'press' });
  await visit.see('home-sos', 'alerts.types.sos');
  await visit.peek('alerts.title', 'alerts-sos');
  await visit.tap('alerts.types.sos');
  await visit.see('sos', 'sos.no911');
  await visit.tap('sos.acknowledge');
  await visit.see('sos-acknowledged', 'sos.acknowledgedBy');

  await visit.tap('calls.callChild');
  await visit.see('call-ringing', 'calls.stage.ringing');
  await visit.tap('calls.minimize');
  await visit.see('call-minimized');
  await visit.phone
    .getByRole('button', { name: visit.text('calls.return') })
    .click();
  calls.act({ type: 'hangUp' });
  await visit.see('call-declined', 'calls.outcome.declined');
  await visit.tap('common.close');

  calls.act({
    type: 'dial',
    to: admin.user.id,
    media: 'video',
    pageId: 'scene',
  });
  await visit.see('call-incoming', 'calls.incoming.video');
  await visit.tap('calls.answer');
  await visit.see('call-video', 'calls.flip');
  await visit.tap('calls.hangUp');

  const relative = await stage.signUp({ displayName: LONG_NAME });
  const link = await invite(stage.demo, family, relative.email);
  await relative.api('POST', '/invites/accept', { token: link });
  await visit.back();
  await visit.see('home-newcomer', 'contacts.newcomer.title');
  await visit.tap('messages.shortcut');
  await visit.see('thread-long-name');
};
