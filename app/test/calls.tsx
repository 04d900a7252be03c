import { View } from 'react-native';

/** A call part with no media. `captures` and `peers` list what the app opened. */
export function createTestCalls() {
  const captures = [];
  const peers = [];

  function connect(_configuration, listener) {
    const peer = {
      listener,
      createOffer: jest.fn(async () => ({ sdp: 'the offer' })),
      createAnswer: jest.fn(async () => ({ sdp: 'the answer' })),
      setLocalDescription: jest.fn(async () => {}),
      setRemoteDescription: jest.fn(async () => {}),
      addIceCandidate: jest.fn(async () => {}),
      setConfiguration: jest.fn(),
      close: jest.fn(),
    };
    peers.push(peer);
    return peer;
  }

  function open(media) {
    const capture = {
      video: media === 'video' ? 'own' : null,
      setMuted: jest.fn(),
      face: jest.fn(async () => {}),
      release: jest.fn(),
      connect,
    };
    captures.push(capture);
    return capture;
  }

  return {
    captures,
    peers,
    open,
    capture: jest.fn(async media => open(media)),
    VideoView: props => <View {...props} />,
    sound: {
      ring: jest.fn(),
      ringBack: jest.fn(),
      talk: jest.fn(),
      setSpeaker: jest.fn(),
      stop: jest.fn(),
    },
  };
}
