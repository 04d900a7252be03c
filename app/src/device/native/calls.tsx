import { StyleSheet } from 'react-native';
import {
  mediaDevices,
  RTCPeerConnection,
  RTCView,
  type MediaStream,
} from 'react-native-webrtc';
import {
  cameraSettings,
  type CallDevice,
  type Capture,
  type VideoViewProps,
} from '../calls';
import { callSound } from './callSound';
import { askForHeadset } from './headset';

function captureOf(stream: MediaStream): Capture {
  const [camera] = stream.getVideoTracks();
  const [microphone] = stream.getAudioTracks();
  // In this library `stop` only disables a track: `release` gives the device back.
  const release = () => stream.release();
  // It also resolves when only one of two permissions was granted.
  if (!microphone) {
    release();
    throw new Error('The microphone was refused');
  }
  return {
    video: camera ? stream.toURL() : null,
    release,
    setMuted: muted => void (microphone.enabled = !muted),
    face: async facing => camera?.applyConstraints(cameraSettings(facing)),
    connect(configuration, { onCandidate, onConnected, onVideo }) {
      const peer = new RTCPeerConnection(configuration);
      for (const track of stream.getTracks()) peer.addTrack(track, stream);
      peer.addEventListener('icecandidate', ({ candidate }) => {
        if (candidate) onCandidate(candidate);
      });
      peer.addEventListener('connectionstatechange', () =>
        onConnected(peer.connectionState === 'connected'),
      );
      peer.addEventListener('track', ({ track, streams: [theirs] }) => {
        if (theirs && track?.kind === 'video') onVideo(theirs.toURL());
      });
      return peer;
    },
  };
}

function VideoView({ video, mirrored, inset }: VideoViewProps) {
  return (
    <RTCView
      streamURL={video}
      mirror={mirrored}
      objectFit={inset ? 'cover' : 'contain'}
      zOrder={inset ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const calls: CallDevice = {
  sound: callSound,
  VideoView,
  async capture(media) {
    // Without it, the call goes through the phone itself.
    await askForHeadset().catch(() => undefined);
    const stream = await mediaDevices.getUserMedia({
      audio: true,
      video: media === 'video' && cameraSettings('user'),
    });
    return captureOf(stream);
  },
};
