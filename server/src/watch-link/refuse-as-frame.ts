import { FRAME_ERRORS, type FrameErrorCode } from '@mitaine/contract';
import { Refusal } from '../http/refusal';
import { FrameRefusal } from './frame';

const isFrameCode = (code: string): code is FrameErrorCode =>
  code in FRAME_ERRORS;

/** Passes a service's refusal on to a watch: by its own code if frames have it, or else as `denial`. */
export const refuseAsFrame =
  (denial: FrameErrorCode) =>
  (error: unknown): never => {
    if (!(error instanceof Refusal)) throw error;
    if (error.fields) throw new FrameRefusal('invalid_frame', error.fields);
    throw new FrameRefusal(isFrameCode(error.code) ? error.code : denial);
  };
