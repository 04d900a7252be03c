jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

function phoneOn(os) {
  jest.resetModules();
  jest.requireActual('react-native').Platform.OS = os;
  return {
    library: jest.requireMock('expo-notifications'),
    push: jest.requireActual('./push').push,
  };
}

test('on Android, what is allowed follows the SOS channel as its owner left it', async () => {
  const { library, push } = phoneOn('android');
  const { MAX, LOW, NONE } = library.AndroidImportance;
  const accessWith = (channel, status = 'granted') => {
    library.getPermissionsAsync.mockResolvedValue({ status, granted: true });
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: MAX,
      sound: 'custom',
      bypassDnd: true,
      ...channel,
    });
    return push.access();
  };

  expect(await accessWith({})).toMatchObject({
    allowed: true,
    whenSilenced: 'rings',
  });
  for (const muted of [
    { bypassDnd: false },
    { sound: null },
    { importance: LOW },
  ]) {
    expect(await accessWith(muted)).toMatchObject({
      allowed: true,
      whenSilenced: 'off',
    });
  }
  expect(await accessWith({ importance: NONE })).toMatchObject({
    allowed: false,
    canAsk: false,
  });
  expect(await accessWith({}, 'denied')).toMatchObject({ allowed: false });
});

test('an iPhone with the app’s sounds off has a setting to repair', async () => {
  const { library, push } = phoneOn('ios');
  const whenSilenced = async ios => {
    library.getPermissionsAsync.mockResolvedValue({ granted: true, ios });
    return (await push.access()).whenSilenced;
  };
  expect(await whenSilenced({ allowsSound: true })).toBe('never');
  expect(await whenSilenced({ allowsSound: false })).toBe('off');
  expect(
    await whenSilenced({ allowsSound: false, allowsCriticalAlerts: true }),
  ).toBe('rings');
});

test('the tap that opened the app is handed over, then forgotten', () => {
  const { library, push } = phoneOn('ios');
  const data = { type: 'sos' };
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const handler = jest.fn();
  push.onMessage(handler);
  expect(handler.mock.calls).toEqual([[{ data, tapped: true }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
