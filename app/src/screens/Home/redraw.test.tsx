import { SECOND } from '@mitaine/contract';
import { aPosition } from '@mitaine/dev/canned/records';
import { QueryClientProvider } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { expectText, press, setUpPhone } from '../../../test/phone';

const nameOf = node => node.type.name ?? node.type.type?.name;

/** Returns how to list the parts that have rendered since: their children then have new props. */
function watchRenders() {
  const everything = () => screen.UNSAFE_root.findAll(() => true);
  const before = new Map(everything().map(node => [node, node.props]));
  const isNew = node =>
    typeof node !== 'string' && before.get(node) !== node.props;
  return () => {
    const rendered = everything().filter(node => node.children.some(isNew));
    return {
      all: rendered.map(nameOf),
      byThemselves: rendered.filter(node => !isNew(node)).map(nameOf),
      mounted: everything().map(nameOf),
    };
  };
}

/** Otherwise what follows the clock renders too, whenever its timer falls. */
function stopTicking() {
  const { setInterval } = globalThis;
  jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((tick, ms) =>
      setInterval(ms < SECOND ? tick : () => {}, ms),
    );
}

afterEach(() => setInterval.mockRestore());

test('with every tab open, a new fix renders only the map and the card that show it', async () => {
  stopTicking();
  const { server, world, launch } = await setUpPhone();
  const { watch } = world;
  watch.lastPosition = aPosition(watch.id);
  launch();
  for (const tab of [/History/, /Chats/, /Watch/, /Settings/, /Map/])
    await press(tab, 'tab');
  await expectText('Online');
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await waitFor(() => expect(client.isFetching()).toBe(0));

  async function move(lat, accuracyM) {
    watch.lastPosition = aPosition(watch.id, { lat, accuracyM });
    await server.play(['position.new', watch.lastPosition]);
    await expectText(`± ${accuracyM} m`);
  }
  // Whatever the last answers changed is drawn by the time that this one shows.
  await move(45.54, 33);
  const rendered = watchRenders();
  await move(45.55, 44);

  const { all, byThemselves, mounted } = rendered();
  // The tab navigator renders once more on a timer of its own, after a change of tab.
  expect(byThemselves.filter(name => name !== 'BottomTabView')).toEqual([
    'ChildOnMap',
  ]);
  expect(all).toEqual(expect.arrayContaining(['HomeMap', 'FixAge']));
  for (const part of ['TopBar', 'PushNotice', 'ChildShortcuts', 'SetUpSteps']) {
    expect(mounted).toContain(part);
    expect(all).not.toContain(part);
  }
});
