import type Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ComponentType } from 'react';
import type { PanelWatch, WatchAction } from '../../demo/panel-protocol';

/** The watch itself runs in the demo's process: each part here shows its state and asks it to act. */
export interface WatchProps {
  watch: PanelWatch;
  act: (action: WatchAction) => void;
}

/** An icon under the clock, and the screen that it opens. */
export interface WatchApp {
  name: string;
  icon: ComponentProps<typeof Feather>['name'];
  color: string;
  /** What waits in it, shown on its icon. */
  count?: (watch: PanelWatch) => number;
  opensInClass?: boolean;
  Screen: ComponentType<WatchProps>;
}

/** A screen that takes over the face for as long as it applies. */
export interface WatchOverlay {
  applies: (watch: PanelWatch) => boolean;
  Screen: ComponentType<WatchProps>;
}

/** What is not on the screen: the watch's buttons and label, and the world around it. */
export type WatchControl = ComponentType<WatchProps>;
