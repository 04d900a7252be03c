import { CAMILLE, LOUISE } from '@mitaine/dev/demo/family';
import { expect, sendFix } from '../../harness';
import type { Scene } from '../visit';

const watchSettings: Scene = async visit => {
  await visit.tap('zones.tile');
  await visit.see('zones');
  await visit.tap('École');
  await visit.see('zone');
  await visit.peek('zones.editor.arrows', 'zone-arrows', 'zones.editor.arrows');
  await visit.type({ 'geo.search': '505 laurier' });
  await visit.see('zone-search', 'avenue Laurier');
  await visit.tap('common.back', 'common.back', 'contacts.title');
  await visit.see('contacts');
  await visit.peek(LOUISE.displayName, 'contact');
  await visit.tap('common.back', 'classMode.title');
  await visit.see('class-mode');
  await visit.peek('classMode.add', 'class-schedule');
  await visit.peek('Semaine de relâche', 'days-off');
  await visit.tap('common.back', 'alarms.title');
  await visit.see('alarms');
  await visit.peek('16:30', 'alarm');
  await visit.tap('common.back', 'arrivals.title');
  await visit.see('arrivals');
  await visit.peek('arrivals.add', 'arrival');
  await visit.back();
};

/** The demo family's admin, on the first four tabs. */
export const everyday: Scene = async (visit, stage) => {
  await visit.open({ as: await stage.signIn(CAMILLE) });
  const { lea } = stage.demo.watches;
  await sendFix(lea, lea.features.movement.fix());
  await visit.see('home', 'calls.shortcut.video');
  await visit.peek('alerts.title', 'alerts');

  await visit.tab('history.title');
  const days = visit.control('radiogroup', 'history.day').getByRole('radio');
  await days.nth(-2).click();
  for (const day of await days.all())
    await expect(day).toBeInViewport({ ratio: 1 });
  await visit.see('history');
  await visit.phone.getByRole('button', { name: 'Maison' }).first().click();
  await visit.see('history-stop');
  await visit.peek('Léa', 'choose-child', 'common.close');

  await visit.tab('messages.title');
  await visit.see('chats');
  await visit.peek('messages.group', 'thread-family');
  await visit.tap('Léa');
  await visit.see('thread');
  await visit.peek('messages.photo.open', 'thread-photo', 'common.close');
  await visit.tap('messages.photo.add');
  await visit.see('photo-sources');
  await visit.peek('pairing.photo.camera', 'photo-camera', 'common.close');
  await visit.tap('messages.voice.record');
  await visit.see('thread-recording', 'messages.voice.recording');
  await visit.tap('messages.voice.cancel', 'common.back');

  await visit.tab('tabs.watch');
  await visit.see('watch');
  await visit.peek('childProfile.timeZone', 'time-zone', 'common.close');
  await watchSettings(visit, stage);

  await visit.tab('tabs.map');
  await visit.tap('home.refresh.action');
  await visit.see('home-refreshed', 'home.refresh.updated');
  await visit.tap('follow.start');
  await visit.see('home-following', 'follow.running');
  await visit.tap('follow.stop');
  // The scenes that come next share this watch.
  await visit.control('button', 'follow.start').waitFor();
};
