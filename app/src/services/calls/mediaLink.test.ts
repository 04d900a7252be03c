import { LIMITS, SECOND } from '@mitaine/contract';
import { createTestCalls } from '../../../test/calls';
import { MediaLink } from './mediaLink';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function open(side) {
  const device = createTestCalls();
  const sent = [];
  const onLost = jest.fn();
  const link = new MediaLink({
    side,
    call: { media: 'voice', iceServers: [] },
    capture: device.open('voice'),
    send: ({ kind, round }) => sent.push(`${kind} ${round}`),
    onConnected: () => {},
    onVideo: () => {},
    onLost,
  });
  await pass();
  return { link, sent, onLost, peer: device.peers[0] };
}

test('a connection that drops is offered again, with the newest credentials', async () => {
  const { link, peer, sent, onLost } = await open('user');
  peer.listener.onConnected(true);
  await pass(60 * SECOND);
  link.iceServers = ['renewed'];

  peer.listener.onConnected(false);
  await pass(2 * SECOND);
  link.receive({ kind: 'answer', round: 1, sdp: 'late' });
  link.receive({ kind: 'answer', round: 2, sdp: 'due' });
  peer.listener.onConnected(true);
  await pass(60 * SECOND);

  expect(sent).toEqual(['offer 1', 'offer 2']);
  expect(peer.createOffer.mock.lastCall[0].iceRestart).toBe(true);
  expect(peer.setConfiguration.mock.lastCall[0]).toMatchObject({
    iceServers: ['renewed'],
  });
  expect(peer.setRemoteDescription.mock.calls).toEqual([
    [{ type: 'answer', sdp: 'due' }],
  ]);
  expect(onLost).not.toHaveBeenCalled();
});

test('a connection that never comes is given up', async () => {
  const { sent, onLost } = await open('user');
  await pass(LIMITS.callSilenceMs);
  expect(sent).toHaveLength(4);
  expect(onLost).toHaveBeenCalledTimes(1);
});

test('the watch outlives a bad offer, and keeps a candidate that came early', async () => {
  const { link, peer, sent } = await open('watch');
  peer.setRemoteDescription.mockRejectedValueOnce(new Error('Unreadable'));
  link.receive({ kind: 'offer', round: 1, sdp: 'garbage' });
  link.receive({ kind: 'candidate', round: 2, sdp: 'early', sdpMid: '0' });
  await pass();
  expect(peer.addIceCandidate).not.toHaveBeenCalled();

  link.receive({ kind: 'offer', round: 2, sdp: 'good' });
  await pass();

  expect(sent).toEqual(['answer 2']);
  expect(peer.addIceCandidate).toHaveBeenCalledWith({
    candidate: 'early',
    sdpMid: '0',
  });
});
