import { CAMILLE } from '@mitaine/dev/demo/family';
import type { Route } from '@playwright/test';
import { goOffline } from '../../harness';
import type { Scene, Visit } from '../visit';

/** All that a family holds, but its list of watches. */
const FAMILY_DATA = /\/families\/[^/]+\/(?!watches$)/;

const fail = (route: Route) =>
  route.fulfill({ status: 500, json: { code: 'server_error' } });

const LISTS = [
  ['alerts', 'tabs.map', 'alerts.title'],
  ['chats', 'messages.title'],
  ['zones', 'tabs.watch', 'zones.tile'],
  ['contacts', 'tabs.watch', 'contacts.title'],
  ['members', 'tabs.watch', 'members.title'],
  ['history', 'history.title'],
];

async function atEachList(
  visit: Visit,
  lists: typeof LISTS,
  see: (list: string) => Promise<void>,
) {
  for (const [list, tab, button] of lists) {
    await visit.tab(tab);
    if (button) await visit.tap(button);
    await see(list);
    if (button) await visit.back();
  }
}

/** A server that does not answer, then fails, then works; then a phone with no network. */
export const network: Scene = async (visit, stage) => {
  const held: Route[] = [];
  let answer: (route: Route) => unknown = route => held.push(route);
  await visit.open({
    as: await stage.signIn(CAMILLE),
    settings: { tilesLoad: false },
    prepare: phone => phone.route(FAMILY_DATA, route => answer(route)),
  });
  await atEachList(visit, LISTS, list => visit.seeLoading(`${list}-loading`));

  answer = fail;
  await Promise.allSettled(held.map(fail));
  await atEachList(visit, LISTS.toReversed(), list =>
    visit.see(`${list}-failed`, 'common.loadFailed'),
  );
  await visit.see('home-failed');

  await visit.phone.unroute(FAMILY_DATA);
  await visit.phone.reload();
  await visit.tab('messages.title');
  await visit.tap('Noah');
  await visit.type({ 'messages.compose.label': 'À tantôt!' });
  await visit.see('thread-draft');
  await goOffline(visit.phone);
  await visit.tap('messages.compose.send');
  await visit.see('thread-offline', 'messages.states.queued');
  await visit.back();
  await visit.see('chats-offline');
  await visit.tab('tabs.watch');
  await visit.see('watch-offline');
  await visit.tap('zones.tile');
  await visit.control('switch', 'École').click();
  await visit.see('zones-offline', 'common.waiting');
  await visit.back();
  await visit.tab('tabs.map');
  await visit.tap('home.refresh.action');
  await visit.see('home-offline', 'errors.offline');
};
