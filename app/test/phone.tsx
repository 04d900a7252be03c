import { startCannedServer } from '@mitaine/dev/canned/server';
import NetInfo from '@react-native-community/netinfo';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '../App';
import { SECURE_KEYS } from '../src/config/storage';
import { AccountProvider } from '../src/contexts/AccountContext';
import { DeviceContext } from '../src/contexts/DeviceContext';
import { ServicesContext } from '../src/contexts/ServicesContext';
import { SessionProvider } from '../src/contexts/SessionContext';
import { Services } from '../src/services/services';
import { createTestDevice } from './device';

const closers = [];
afterEach(async () => {
  await cleanupAsync();
  for (const close of closers.splice(0).reverse()) await close();
});

/** A phone with its own canned server. Arrange `world`, then `launch` the app or `mount` one hook. */
export async function setUpPhone({
  signedIn = true,
  tokenAgeMs = 0,
  routes = {},
} = {}) {
  const server = await startCannedServer(routes);
  closers.push(server.close);
  const { world } = server;
  const device = createTestDevice();

  if (signedIn) {
    const signIn = {
      userId: world.me.id,
      token: world.issueToken(world.me),
      issuedAt: Date.now() - tokenAgeMs,
    };
    await device.secureStorage.write(
      SECURE_KEYS.signIn,
      JSON.stringify(signIn),
    );
  }

  function launch() {
    render(<App device={device} serverUrl={server.url} />);
  }

  async function restart() {
    await cleanupAsync();
    launch();
  }

  async function mount(useHook) {
    const services = new Services(device, server.url);
    closers.push(services.start());
    const session = await new Promise(resolve =>
      services.session.subscribe(() => resolve(services.session.get())),
    );
    await new Promise(resolve => session.socket.once('connect', resolve));

    const wrapper = ({ children }) => (
      <DeviceContext value={device}>
        <ServicesContext value={services}>
          <SessionProvider session={session}>
            <AccountProvider me={world.me}>{children}</AccountProvider>
          </SessionProvider>
        </ServicesContext>
      </DeviceContext>
    );
    return renderHook(useHook, { wrapper }).result;
  }

  async function setOnline(isConnected) {
    server.setReachable(isConnected);
    const [onChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
    await act(async () => onChange({ isConnected }));
  }

  return { server, world, device, launch, restart, mount, setOnline };
}

export const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

export const fill = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

export const expectText = text =>
  waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());

export const expectNoText = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Call it before `launch`. Returns how to press Android's back button. */
export function addBackButton() {
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () => act(async () => [...listeners].reverse().some(take => take()));
}
