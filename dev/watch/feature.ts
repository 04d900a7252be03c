import type {
  CommandName,
  CommandPayloads,
  ServerFrames,
} from '@mitaine/contract';
import type { FeatureName, WatchSlices } from './slices';

export type CommandHandlers = {
  [Name in CommandName]?: (payload: CommandPayloads[Name]) => void;
};

export type FrameHandlers = {
  [Type in keyof ServerFrames]?: (frame: ServerFrames[Type]) => void;
};

/** One thing that the watch does. The panel is refreshed after each of these is called. */
export interface Feature<Name extends FeatureName = FeatureName> {
  state(): WatchSlices[Name]['state'];
  act?(action: WatchSlices[Name]['action']): void;
  /** The watch acknowledges a command when its handler returns, behind whatever the handler sent. */
  commands?: CommandHandlers;
  frames?: FrameHandlers;
  tick?(elapsedMs: number): void;
  /** Forgets the child, because the pairing has changed. */
  wipe?(): void;
}

export type Features = { [Name in FeatureName]: Feature<Name> };
