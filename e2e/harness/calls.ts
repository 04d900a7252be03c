/// <reference lib="dom" />
import type { ContactDto, WatchContact } from '@mitaine/contract';
import type { Frame, Page } from '@playwright/test';
import type { Account } from './accounts';
import type { Family } from './families';
import type { Stage } from './stage';

declare global {
  interface Window {
    tapped: { peers: RTCPeerConnection[]; tracks: MediaStreamTrack[] };
  }
}

export const allowCalls = (
  { admin, path, child }: Family,
  { user }: Account = admin,
  flags: Partial<ContactDto> = {},
) =>
  admin.api<WatchContact>('POST', `${path}/watches/${child.id}/contacts`, {
    name: user.displayName,
    phone: '+15145550142',
    relation: 'parent',
    userId: user.id,
    allowVideo: true,
    ...flags,
  } satisfies ContactDto);

/** From now on, keeps the frame's connections and captured tracks where a test can read them. */
const tapMedia = (
  frame: Frame | Page,
  iceTransportPolicy: RTCIceTransportPolicy = 'all',
) =>
  frame.evaluate(policy => {
    const tapped: Window['tapped'] = (window.tapped = {
      peers: [],
      tracks: [],
    });
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, iceTransportPolicy: policy });
        tapped.peers.push(this);
      }
      override setConfiguration(configuration?: RTCConfiguration) {
        super.setConfiguration({
          ...configuration,
          iceTransportPolicy: policy,
        });
      }
    };
    const { mediaDevices } = navigator;
    const capture = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints => {
      const stream = await capture(constraints);
      tapped.tracks.push(...stream.getTracks());
      return stream;
    };
  }, iceTransportPolicy);

/** What WebRTC's statistics say has reached this frame in its latest call. */
export const mediaIn = (frame: Frame | Page) =>
  frame.evaluate(async () => {
    const { peers, tracks } = window.tapped;
    const stats = await peers.at(-1)?.getStats();
    const media = {
      audioPackets: 0,
      soundEnergy: 0,
      videoFrames: 0,
      route: '',
      openTracks: tracks.filter(track => track.readyState === 'live').length,
    };
    stats?.forEach(report => {
      if (report.type === 'inbound-rtp' && report.kind === 'audio') {
        media.audioPackets = report.packetsReceived;
        media.soundEnergy = report.totalAudioEnergy;
      } else if (report.type === 'inbound-rtp') {
        media.videoFrames = report.framesDecoded ?? 0;
      } else if (report.type === 'candidate-pair' && report.bytesReceived) {
        stats.forEach(({ id, candidateType }) => {
          if (id === report.localCandidateId) media.route = candidateType;
        });
      }
    });
    return media;
  });

/** The demo page, with the media of its phone and of this family's watch tapped. */
export async function openCallPage(
  stage: Stage,
  family: Family,
  policy?: RTCIceTransportPolicy,
) {
  const { page, cardOf } = await stage.openDemoPage({ as: family.admin });
  const element = await page
    .getByTitle('Phone', { exact: true })
    .elementHandle();
  const phone = await element?.contentFrame();
  if (!phone) throw new Error('The demo page shows no phone.');
  await phone.getByRole('tab').first().waitFor();
  await Promise.all([tapMedia(page, policy), tapMedia(phone, policy)]);
  const face = cardOf(family.watch).getByRole('group', { name: 'Watch face' });
  return { page, phone, face };
}
