import type { CallMedia, IceServer } from '@mitaine/contract';
import type { ComponentType } from 'react';

export type Facing = 'user' | 'environment';

export interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface Candidate {
  candidate: string;
  sdpMid?: string | null;
}

export interface PeerConfiguration {
  iceServers: IceServer[];
  bundlePolicy: 'max-bundle';
}

/** What calls need of the standard `RTCPeerConnection`. */
export interface PeerConnection {
  createOffer(options: {
    iceRestart: boolean;
    offerToReceiveVideo: boolean;
  }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
  setConfiguration(configuration: PeerConfiguration): void;
  close(): void;
}

export interface PeerListener {
  onCandidate: (candidate: Candidate) => void;
  onConnected: (isConnected: boolean) => void;
  onVideo: (video: string) => void;
}

/** An open microphone, and perhaps a camera. */
export interface Capture {
  /** What `VideoView` shows. Null in a voice call, or if the camera was refused. */
  video: string | null;
  setMuted: (muted: boolean) => void;
  face: (facing: Facing) => Promise<void>;
  /** A connection that sends this capture, and plays the sound that it receives. */
  connect: (
    configuration: PeerConfiguration,
    listener: PeerListener,
  ) => PeerConnection;
  release: () => void;
}

export interface VideoViewProps {
  video: string;
  mirrored?: boolean;
  /** Cropped to fill its place, and drawn over the other picture. */
  inset?: boolean;
}

export interface CallSound {
  ring: () => void;
  ringBack: (media: CallMedia) => void;
  talk: (media: CallMedia) => void;
  setSpeaker: (isOn: boolean) => void;
  stop: () => void;
}

export interface CallDevice {
  /** Asks for permission if it has not been asked yet. Rejects when there is no microphone to be had. */
  capture: (media: CallMedia) => Promise<Capture>;
  sound: CallSound;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}

/** Ample for a watch's screen, and light on its battery and data plan. */
export const cameraSettings = (facingMode: Facing) => ({
  facingMode,
  width: 640,
  height: 480,
  frameRate: 20,
});
