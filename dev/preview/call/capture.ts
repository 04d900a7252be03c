import { cameraSettings, type Capture } from '@mitaine/app/src/device/calls';

/** The streams that a `VideoView` can show, by id. */
export const streams = new Map<string, MediaStream>();

/** The browser's microphone and camera, for the phone and for a watch's face alike. */
export async function captureInBrowser(
  withCamera: boolean,
  speaker = new Audio(),
): Promise<Capture> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  const hasCamera = devices.some(({ kind }) => kind === 'videoinput');
  const own = await navigator.mediaDevices.getUserMedia({
    audio: true,
    video: withCamera && hasCamera && cameraSettings('user'),
  });
  const [camera] = own.getVideoTracks();
  const shownIds: string[] = [];

  function show(stream: MediaStream) {
    const id = crypto.randomUUID();
    streams.set(id, stream);
    shownIds.push(id);
    return id;
  }

  return {
    video: camera ? show(own) : null,
    setMuted(muted) {
      for (const track of own.getAudioTracks()) track.enabled = !muted;
    },
    face: async facing => camera?.applyConstraints(cameraSettings(facing)),
    connect(configuration, listener) {
      const peer = new RTCPeerConnection(configuration);
      for (const track of own.getTracks()) peer.addTrack(track, own);
      peer.onicecandidate = ({ candidate }) =>
        candidate && listener.onCandidate(candidate);
      peer.onconnectionstatechange = () =>
        listener.onConnected(peer.connectionState === 'connected');
      peer.ontrack = ({ track }) => {
        const theirs = new MediaStream([track]);
        if (track.kind === 'video') listener.onVideo(show(theirs));
        else Object.assign(speaker, { autoplay: true, srcObject: theirs });
      };
      return peer;
    },
    release() {
      for (const track of own.getTracks()) track.stop();
      for (const id of shownIds) streams.delete(id);
    },
  };
}
