import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { audio } from './audio';
import { callSound } from './callSound';
import { askForHeadset } from './headset';

jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async () => {}),
}));
jest.mock('react-native-incall-manager');
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ addListener: jest.fn(), play: jest.fn() }),
}));

const play = () => audio.play('file:///clip.m4a', { onError: jest.fn() });

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  AppState.currentState = 'active';
});
afterEach(() => callSound.stop());

test('a clip leaves the audio mode and the microphone to a call', async () => {
  callSound.talk('voice');
  play();
  await expect(audio.record()).rejects.toThrow('A call has the microphone');
  expect(setAudioModeAsync).not.toHaveBeenCalled();

  callSound.stop();
  play();
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('on Android one service lasts from the ringing to the end of the call', async () => {
  callSound.ringBack('voice');
  callSound.talk('voice');
  expect(BackgroundService.start).toHaveBeenCalledTimes(1);

  const [task] = BackgroundService.start.mock.lastCall;
  expect(await Promise.race([task(), 'running'])).toBe('running');
  callSound.stop();
  expect(await Promise.race([task(), 'running'])).toBeUndefined();
});

test('the service waits until the app is in front', () => {
  AppState.currentState = 'background';
  callSound.talk('video');
  expect(BackgroundService.start).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  AppState.addEventListener.mock.lastCall[1]();
  expect(BackgroundService.start).toHaveBeenCalledTimes(1);
});

test('on Android, turning the speaker off goes back to a headset', () => {
  callSound.setSpeaker(true);
  expect(InCallManager.chooseAudioRoute).not.toHaveBeenCalled();

  callSound.setSpeaker(false);
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(false);
  expect(InCallManager.chooseAudioRoute.mock.calls).toEqual([
    ['WIRED_HEADSET'],
    ['BLUETOOTH'],
  ]);
});

test.each([
  [31, 'BluetoothSCO', [['android.permission.BLUETOOTH_CONNECT']]],
  [31, 'MicrophoneWired', []],
  [30, 'BluetoothSCO', []],
])(
  'at Android API %i, a call with a %s input asks for %j',
  async (api, type, asked) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(api);
    const request = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('denied');
    AudioModule.AudioRecorder.mockImplementation(() => ({
      getAvailableInputs: () => [{ type: 'MicrophoneBuiltIn' }, { type }],
      release: jest.fn(),
    }));
    await askForHeadset();
    expect(request.mock.calls).toEqual(asked);
  },
);
