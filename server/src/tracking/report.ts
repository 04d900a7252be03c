import { randomUUID } from 'node:crypto';
import {
  PositionFrameDto,
  StatusFrameDto,
  type Position,
} from '@mitaine/contract';
import {
  fieldsOf,
  FrameRefusal,
  type Frame,
  type PairedWatch,
} from '../watch-link/frame';
import { inUtc, isoTimeOf } from './iso-times';
import { implausibility } from './plausibility';

/** A `position` or `status` frame, as it came. */
export interface Received {
  watch: PairedWatch;
  frame: Frame;
  at: Date;
}

/** The same frame, checked. */
export interface Report {
  sender: PairedWatch;
  watchId: string;
  imei: string;
  frameId: string;
  position?: Position;
  battery?: number;
}

function positionOf(fix: PositionFrameDto, { watch, at }: Received): Position {
  const fault = implausibility(fix, at.getTime());
  if (fault) throw new FrameRefusal(fault);
  return {
    id: randomUUID(),
    watchId: watch.watchId,
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: Math.ceil(fix.accuracyM),
    source: fix.source,
    recordedAt: inUtc(fix.recordedAt),
    receivedAt: isoTimeOf(at),
  };
}

export function readReport(received: Received): Report | FrameRefusal {
  const { watch, frame } = received;
  try {
    const fix =
      frame.type === 'position' ? fieldsOf(frame, PositionFrameDto) : undefined;
    return {
      sender: watch,
      watchId: watch.watchId,
      imei: watch.imei,
      frameId: frame.id,
      position: fix && positionOf(fix, received),
      battery: (fix ?? fieldsOf(frame, StatusFrameDto)).battery ?? undefined,
    };
  } catch (error) {
    if (error instanceof FrameRefusal) return error;
    throw error;
  }
}
